import { apiUrl } from '../../data';

/** Where a player or an image loads a stored address from. It needs no header. */
export function mediaUrl(address: string): string;
export function mediaUrl(address: string | null | undefined): string | null;
export function mediaUrl(address: string | null | undefined): string | null {
  return address ? apiUrl(address) : null;
}
