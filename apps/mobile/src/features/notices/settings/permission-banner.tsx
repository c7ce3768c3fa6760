import type { ReactNode } from 'react';
import { useUser } from '../../../data';
import { explainThenAsk, systemAlerts, useAlertPermission } from '../../../device/alerts';
import { Banner, confirm, useAction } from '../../../ui';
import { changeProfile } from '../../accounts/me-calls';
import { t, useT } from '../locales';

function explain(): Promise<boolean> {
  return confirm({
    title: t('permission.why.title'),
    message: t('permission.why.message'),
    confirmLabel: t('permission.why.go'),
    cancelLabel: t('permission.why.later'),
  });
}

export async function turnAlertsOn(): Promise<void> {
  if ((await explainThenAsk(explain)) === 'unasked') return;
  await changeProfile({ notificationConsent: true });
}

/** Shown for as long as this device cannot alert her. */
export function PermissionBanner(): ReactNode {
  const t = useT();
  const permission = useAlertPermission();
  const { notificationConsent } = useUser();
  const turnOn = useAction(turnAlertsOn);
  if (permission === undefined || (permission === 'granted' && notificationConsent)) return null;

  const look = {
    tone: 'accent',
    icon: 'notifications-off-outline',
    title: t('permission.off'),
  } as const;
  if (permission !== 'denied') {
    const action = { label: t('permission.turnOn'), onPress: turnOn.run };
    return <Banner {...look} message={t('permission.suggest')} action={action} />;
  }
  const { openSettings } = systemAlerts;
  return (
    <Banner
      {...look}
      message={openSettings ? t('permission.inPhone') : t('permission.inBrowser')}
      action={openSettings && { label: t('permission.openSettings'), onPress: openSettings }}
    />
  );
}
