/** On a phone, the system lets a keyboard press every control. */
export function pressesOnSpace(_role: string | undefined): object | undefined {
  return undefined;
}
