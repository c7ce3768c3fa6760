import type { Role } from '@spotset/core/accounts';
import { noticeKinds, type AlertKind, type NoticeSettings } from '@spotset/core/notices';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useUser } from '../../../data';
import { useFormat } from '../../../i18n';
import {
  ChoiceField,
  QueryState,
  Screen,
  Section,
  SwitchField,
  toastError,
  toggled,
  useAction,
} from '../../../ui';
import { changeProfile } from '../../accounts/me-calls';
import { FollowsSection } from '../follows/follows-section';
import { useT } from '../locales';
import { changeSetting, settingsQuery } from './notice-settings';
import { PermissionBanner, turnAlertsOn } from './permission-banner';
import { QuietHoursSection } from './quiet-hours-section';

const LEAD_MINUTES = [15, 30, 60, 120, 180, 24 * 60];

const kindsByRole: Record<Role, readonly AlertKind[]> = {
  member: noticeKinds.filter((kind) => kind !== 'desk'),
  coach: ['moved', 'closure'],
  admin: ['desk', 'moved', 'closure'],
};

interface Shown {
  settings: NoticeSettings;
}

function change<Name extends keyof NoticeSettings>(name: Name, value: NoticeSettings[Name]): void {
  changeSetting(name, value).catch(toastError);
}

function KindSwitch({
  settings,
  kind,
  hint,
}: Shown & { kind: AlertKind; hint?: string }): ReactElement {
  const t = useT();
  return (
    <SwitchField
      label={t(`kinds.${kind}`)}
      hint={hint}
      value={!settings.mutedKinds.includes(kind)}
      onChange={() => change('mutedKinds', toggled(settings.mutedKinds, kind))}
    />
  );
}

function ReminderSection({ settings }: Shown): ReactElement {
  const t = useT();
  const format = useFormat();
  const leads = [...new Set([...LEAD_MINUTES, settings.reminderLeadMin])].sort((a, b) => a - b);
  return (
    <Section title={t('settings.beforeClass')}>
      <KindSwitch settings={settings} kind="reminder" hint={t('settings.reminderHint')} />
      {!settings.mutedKinds.includes('reminder') && (
        <ChoiceField
          label={t('settings.lead')}
          options={leads.map((value) => ({ value, label: format.minutes(value) }))}
          value={settings.reminderLeadMin}
          onChange={(minutes) => change('reminderLeadMin', minutes)}
        />
      )}
    </Section>
  );
}

function MailSection({ settings }: Shown): ReactElement {
  const t = useT();
  const { email, role, notificationConsent } = useUser();
  const mayMailEvents = settings.email && notificationConsent;
  return (
    <Section title={t('settings.mail')}>
      <SwitchField
        label={t('settings.mailUnseen')}
        hint={t('settings.mailHint', { email })}
        value={settings.email}
        onChange={(on) => change('email', on)}
      />
      {role === 'member' && (
        <SwitchField
          label={t('settings.mailEvents')}
          hint={notificationConsent ? undefined : t('settings.needsConsent')}
          disabled={!mayMailEvents}
          value={mayMailEvents && settings.eventEmail}
          onChange={(on) => change('eventEmail', on)}
        />
      )}
    </Section>
  );
}

export function NoticeSettingsScreen(): ReactElement {
  const t = useT();
  const { role, notificationConsent } = useUser();
  const query = useQuery(settingsQuery);
  const consent = useAction((on: boolean) =>
    on ? turnAlertsOn() : changeProfile({ notificationConsent: false }),
  );
  return (
    <Screen title={t('settings.title')} eyebrow={t('title')} onRefresh={query.refetch}>
      {notificationConsent && <PermissionBanner />}
      <SwitchField
        label={t('settings.consent')}
        hint={t('settings.consentHint')}
        value={notificationConsent}
        onChange={consent.run}
      />
      <QueryState query={query}>
        {(settings) => (
          <>
            {role === 'member' && <ReminderSection settings={settings} />}
            <QuietHoursSection hours={settings.quietHours} />
            <MailSection settings={settings} />
            <Section title={t('settings.kinds')} gap="none">
              {kindsByRole[role].map((kind) => (
                <KindSwitch key={kind} settings={settings} kind={kind} />
              ))}
            </Section>
            {role === 'member' && <FollowsSection />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
