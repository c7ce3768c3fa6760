import {
  heldUntil,
  wantsAlert,
  wantsBanner,
  type AlertKind,
  type Announcement,
} from '@spotset/core/notices';
import { clock, currentUser, isInFront, report } from '../../../data';
import { systemAlerts, type SystemAlert } from '../../../device/alerts';
import { giveUpLink, tapLink } from '../inbox/subject-link';
import { t } from '../locales';
import { wishesOf } from '../settings/notice-settings';
import { addBanner } from './banners';

export function channelOf(kind: AlertKind): SystemAlert['channel'] {
  return { id: kind, name: t(`kinds.${kind}`) };
}

function toSystemAlert(item: Announcement): SystemAlert {
  const giveUp = giveUpLink(item);
  return {
    id: item.id,
    title: item.title,
    body: item.body,
    channel: channelOf(item.kind),
    link: tapLink(item),
    action: giveUp ? { title: t('giveUp.action'), link: giveUp } : undefined,
  };
}

/** A banner while the app is in front, else a system notification; never both. */
export async function alertOf(items: Announcement[]): Promise<void> {
  for (const item of items) {
    const user = currentUser();
    if (!user) return;
    const wishes = wishesOf(user);
    const held = heldUntil(item.classTime, wishes.settings, clock.now(), user.clubTimeZone);
    if (!held && isInFront()) {
      if (wantsBanner(item.kind, wishes)) addBanner(item);
    } else if (wantsAlert(item.kind, wishes)) {
      const alert = toSystemAlert(item);
      await (held ? systemAlerts.schedule(alert, held) : systemAlerts.show(alert)).catch(report);
    }
  }
}

/** Takes back the system notifications of entries that she has now seen, shown or held. */
export function withdrawAlerts(items: Announcement[]): void {
  for (const { id, concernsMe } of items) {
    if (concernsMe) systemAlerts.cancel(id).catch(report);
  }
}
