/** A zero stands for a digit. The rest is text: quoted, escaped, or a bare separator. */
const MASK_PART = /0|"([^"]*)"|\\(.)|([- ])/g;

/** Whether a number format only pads and labels digits, as `00000` and `"M-"000` do. */
export function isDigitMask(format: string): boolean {
  return format.includes('0') && format.replace(MASK_PART, '') === '';
}

/** A whole number as a spreadsheet shows it under that mask. Digits to spare go to the first zero. */
export function masked(value: number, mask: string): string {
  const parts = [...mask.matchAll(MASK_PART)];
  const places = parts.filter(([part]) => part === '0').length;
  const digits = [...String(value).padStart(places, '0')];
  const filling = [digits.splice(0, digits.length - places + 1).join(''), ...digits];
  return parts
    .map(([, quoted, escaped, bare]) => quoted ?? escaped ?? bare ?? filling.shift())
    .join('');
}
