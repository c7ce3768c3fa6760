import type { KeyboardEvent } from 'react';

const CHOICE_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web lets Space press only buttons, where ARIA expects it of these roles too. */
export function pressesOnSpace(role: string | undefined): object | undefined {
  return role && CHOICE_ROLES.includes(role) ? { onKeyDown } : undefined;
}
