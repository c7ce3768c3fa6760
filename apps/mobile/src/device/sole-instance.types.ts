/** Only one running copy of the app may hold its database and its tokens. */
export interface SoleInstance {
  /** Waits until this copy is that one, then opens what it guards. */
  run<Opened>(open: () => Promise<Opened>): Promise<Opened>;
  useOpenElsewhere(): boolean;
  takeOver(): void;
}
