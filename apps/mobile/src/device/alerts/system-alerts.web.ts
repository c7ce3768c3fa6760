import { MINUTE, systemClock } from '@spotset/core';
import type { AlertPermission, SystemAlert, SystemAlerts } from './alert';
import { onTap, relayTap } from './tap-relay';

const showing = new Map<string, Notification>();
const timers = new Map<string, ReturnType<typeof setTimeout>>();

function permission(): AlertPermission {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

function show({ id, title, body, link }: SystemAlert): void {
  if (permission() !== 'granted') return;
  let notification: Notification;
  try {
    notification = new Notification(title, { body, tag: id });
  } catch {
    // Browsers on phones let only a service worker notify.
    return;
  }
  showing.set(id, notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    relayTap({ id, link });
  };
}

/** Waits in short steps, since a long timer stands still while the computer sleeps. */
function showAt(alert: SystemAlert, at: Date): void {
  const left = at.getTime() - systemClock.now().getTime();
  if (left > 0) {
    const timer = setTimeout(() => showAt(alert, at), Math.min(left, MINUTE));
    timers.set(alert.id, timer);
    return;
  }
  timers.delete(alert.id);
  show(alert);
}

function unschedule(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function cancel(id: string): void {
  unschedule(id);
  showing.get(id)?.close();
  showing.delete(id);
}

/** A browser can notify only while the page is open. */
export const systemAlerts: SystemAlerts = {
  permission: async () => permission(),
  async requestPermission() {
    if (permission() === 'unasked') await Notification.requestPermission();
    return permission();
  },
  show: async (alert) => show(alert),
  async schedule(alert, at) {
    unschedule(alert.id);
    if (at > systemClock.now()) showAt(alert, at);
  },
  scheduledIds: async () => [...timers.keys()],
  cancel: async (id) => cancel(id),
  cancelAll: async () => [...timers.keys(), ...showing.keys()].forEach(cancel),
  onTap,
};
