/** Hears a character that is typed while no field has the focus, in time for one to take it. */
export function onStrayTyping(listener: () => void): () => void {
  const hear = ({ key, ctrlKey, metaKey, target }: KeyboardEvent): void => {
    const inField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
    if (/^\S$/u.test(key) && !ctrlKey && !metaKey && !inField) listener();
  };
  window.addEventListener('keydown', hear, true);
  return () => window.removeEventListener('keydown', hear, true);
}
