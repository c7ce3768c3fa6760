import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
  type Notification,
} from '@notifee/react-native';
import { systemClock } from '@spotset/core';
import Storage from 'expo-sqlite/kv-store';
import { Linking, Platform } from 'react-native';
import type { AlertPermission, SystemAlert, SystemAlerts } from './alert';
import { onTap, relayTap } from './tap-relay';

const ASKED_KEY = 'alerts.asked';
const BUTTON = 'button';
const isAndroid = Platform.OS === 'android';

/** On Android, notifee reads every text as HTML. */
function plain(text: string): string {
  if (!isAndroid) return text;
  return text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`).replace(/\r?\n/g, '<br>');
}

async function toNotification(alert: SystemAlert): Promise<Notification> {
  const { id, link, action } = alert;
  const channelId = await notifee.createChannel({
    ...alert.channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  const body = plain(alert.body);
  return {
    id,
    title: plain(alert.title),
    body,
    data: { ...(link && { link }), ...(action && { buttonLink: action.link }) },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      showTimestamp: true,
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      actions: action
        ? [{ title: plain(action.title), pressAction: { id: BUTTON, launchActivity: 'default' } }]
        : [],
    },
    ios: { sound: 'default', ...(action && { categoryId: await categoryWith(action.title) }) },
  };
}

/** iOS takes a notification's buttons from a category that was declared before. */
async function categoryWith(title: string): Promise<string> {
  await notifee.setNotificationCategories([
    { id: BUTTON, actions: [{ id: BUTTON, title, foreground: true }] },
  ]);
  return BUTTON;
}

let lastTap: string | undefined;

function relayPress({ notification, pressAction }: EventDetail): void {
  if (!notification?.id) return;
  const link = notification.data?.[pressAction?.id === BUTTON ? 'buttonLink' : 'link'];
  lastTap = notification.id;
  relayTap({ id: notification.id, link: typeof link === 'string' ? link : undefined });
}

function relayEvent({ type, detail }: Event): void {
  if (type === EventType.PRESS || type === EventType.ACTION_PRESS) relayPress(detail);
}

function listen(): void {
  notifee.onForegroundEvent(relayEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(relayEvent(event)));
  if (isAndroid) {
    void notifee.getInitialNotification().then((press) => {
      if (press && press.notification.id !== lastTap) relayPress(press);
    });
  }
}

async function permission(): Promise<AlertPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) return 'granted';
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  // Android reports a question that was never put as a refusal.
  return isAndroid && (await Storage.getItem(ASKED_KEY)) === null ? 'unasked' : 'denied';
}

export const systemAlerts: SystemAlerts = {
  listen,
  permission,
  async requestPermission() {
    await notifee.requestPermission();
    await Storage.setItem(ASKED_KEY, 'yes');
    return permission();
  },
  openSettings: () => (isAndroid ? notifee.openNotificationSettings() : Linking.openSettings()),
  async show(alert) {
    if ((await permission()) !== 'granted') return;
    await notifee.displayNotification(await toNotification(alert));
  },
  async schedule(alert, at) {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
    const notification = await toNotification(alert);
    if (at <= systemClock.now()) return notifee.cancelTriggerNotification(alert.id);
    const exact = android.alarm !== AndroidNotificationSetting.DISABLED;
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: at.getTime(),
      alarmManager: {
        type: exact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    });
  },
  scheduledIds: () => notifee.getTriggerNotificationIds(),
  cancel: (id) => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),
  onTap,
};
