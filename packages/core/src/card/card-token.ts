/**
 * Sixteen letters that sit on the same keys of QWERTY, AZERTY and QWERTZ keyboards ("modhex"), so
 * a desk scanner types a token correctly whichever layout it and the computer are set to.
 */
export const CARD_TOKEN_ALPHABET = 'cbdefghijklnrtuv';
/** Four random bits a letter: 128 in all. */
export const CARD_TOKEN_LENGTH = 32;

export const CARD_PAGE_PATH = '/c';

const TOKEN_AT_END = new RegExp(`[${CARD_TOKEN_ALPHABET}]{${CARD_TOKEN_LENGTH}}$`);

/** The token of a scanned card, whatever a wrong layout or Caps Lock made of the link around it. */
export function readCardToken(scanned: string): string | null {
  return TOKEN_AT_END.exec(scanned.trim().toLowerCase())?.[0] ?? null;
}

export function cardLink(publicUrl: string, cardToken: string): string {
  return `${publicUrl}${CARD_PAGE_PATH}/${cardToken}`;
}
