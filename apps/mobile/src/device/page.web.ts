/** Screen readers choose their voice by it, and the browser its own controls' colours. */
export function describePage(language: string): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = 'dark';
}

export function restartApp(): void {
  location.reload();
}
