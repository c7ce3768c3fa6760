/** No two characters look alike, and without vowels a code spells no word. */
export const REFERRAL_CODE_ALPHABET = 'CDFGHJKMNPQRTVWXY34679';
export const REFERRAL_CODE_LENGTH = 8;

/** A code as it is stored, however it was typed. */
export function referralCodeKey(typed: string): string {
  return typed.replace(/[\s-]/g, '').toUpperCase();
}

/** Opens the sign-up with the code filled in. */
export function referralLink(publicUrl: string, code: string): string {
  return `${publicUrl}/app/sign-up?referralCode=${code}`;
}
