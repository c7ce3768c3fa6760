/** A phone tells an app of no key outside a field, but there a tap leaves the field its focus. */
export function onStrayTyping(_listener: () => void): () => void {
  return () => undefined;
}
