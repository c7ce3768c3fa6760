/** On a phone, the system alone decides how far to scroll for a focused field. */
export function reveal(_id: string): void {}
