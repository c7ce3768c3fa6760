import { reloadAppAsync } from 'expo';

/** On a phone, the app's config says what a browser's page must be told. */
export function describePage(_language: string): void {}

export function restartApp(): void {
  void reloadAppAsync();
}
