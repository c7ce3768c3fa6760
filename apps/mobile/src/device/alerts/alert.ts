/** A notification that the system shows, outside the app's own screens. Its texts are plain. */
export interface SystemAlert {
  /** Showing or scheduling an id again replaces the first. */
  id: string;
  title: string;
  body: string;
  /** Android lists each channel by its name, and lets the user tune it. */
  channel: { id: string; name: string };
  /** The path of the screen that a tap opens. Without one, a tap just brings the app up. */
  link?: string;
  /** A button on the notification, where the system has them. */
  action?: { title: string; link: string };
}

export interface AlertTap {
  id: string;
  link?: string;
}

/** `unasked` is the only state in which the system still shows its question. */
export type AlertPermission = 'granted' | 'denied' | 'unasked';

export interface SystemAlerts {
  /** A phone loses a tap unless this is called as the bundle loads, also when no screen is drawn. */
  listen?: () => void;
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  /** Where a refusal can be undone. A browser has no way to open that page. */
  openSettings?: () => Promise<void>;
  show(alert: SystemAlert): Promise<void>;
  /** `at` is by the device's own clock. A time that has passed shows nothing. */
  schedule(alert: SystemAlert, at: Date): Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Removes it, whether it is scheduled or showing. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** One handler at a time. A tap that came while there was none is handed to the next. */
  onTap(handler: (tap: AlertTap) => void): () => void;
}
