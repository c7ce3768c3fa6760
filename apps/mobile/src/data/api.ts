import { onlineManager } from '@tanstack/react-query';
import { currentLanguage } from '../i18n/language';
import { createApiClient } from './api-client';
import { heldReads } from './held-reads';
import { currentSignIn, endSignIn, forgetAccount, renewSignIn } from './sign-in';

let baseUrl = '';

export function setApiUrl(url: string): void {
  baseUrl = url.replace(/\/+$/, '');
}

/** The full address of one of the server's paths. A full address stays as it is. */
export function apiUrl(path: string): string {
  return path.startsWith('/') ? baseUrl + path : path;
}

/** Calls the club's server as whoever is signed in. */
export const api = createApiClient({
  baseUrl: () => baseUrl,
  signedIn: currentSignIn,
  onRenewed: renewSignIn,
  onRefused: () => endSignIn('expired'),
  onDeleted: forgetAccount,
  onReachable: (reachable) => onlineManager.setOnline(reachable),
  language: currentLanguage,
  heldReads,
});
