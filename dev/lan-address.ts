import { networkInterfaces } from 'node:os';
import { StartError } from '../apps/api/src/platform/start-error.js';

/** The address at which a phone on the same network reaches this computer. */
export function lanAddress(): string {
  const address =
    process.env.LAN_ADDRESS ||
    Object.values(networkInterfaces())
      .flat()
      .find((card) => card?.family === 'IPv4' && !card.internal)?.address;
  if (!address) throw new StartError("Join the phone's network, or set LAN_ADDRESS.");
  return address;
}
