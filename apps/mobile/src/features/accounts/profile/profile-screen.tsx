import { fullName } from '@spotset/core/accounts';
import type { ReactElement } from 'react';
import { useToday, useUser } from '../../../data';
import { shareFile } from '../../../device/share';
import { navigate, Slot } from '../../../shell';
import {
  Avatar,
  Button,
  Card,
  hasLargeText,
  IconButton,
  Inline,
  Row,
  Screen,
  Section,
  Stack,
  Text,
  useAction,
} from '../../../ui';
import { LanguageChoice } from '../language-choice';
import { askThenSignOut } from '../leaving';
import { useT } from '../locales';
import { readMyData } from '../me-calls';

export function ProfileButton(): ReactElement {
  const t = useT();
  return (
    <IconButton
      icon="person-outline"
      label={t('profile.title')}
      onPress={() => navigate('Profile')}
    />
  );
}

function Identity(): ReactElement {
  const t = useT();
  const user = useUser();
  const { email, role, memberNo } = user;
  const name = fullName(user);
  return (
    <Card>
      <Inline gap="lg">
        {!hasLargeText() && <Avatar name={name} large />}
        <Stack gap="xxs" grow>
          <Text variant="heading">{name}</Text>
          <Text color="secondary">{t(`profile.roles.${role}`, { memberNo })}</Text>
          <Text variant="caption" color="muted">
            {email}
          </Text>
        </Stack>
      </Inline>
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const t = useT();
  const { hasPassword } = useUser();
  const today = useToday();
  const signOut = useAction(askThenSignOut);
  const exportData = useAction(async () => {
    const text = JSON.stringify(await readMyData(), null, 2);
    await shareFile({ name: `spotset-${today}.json`, mimeType: 'application/json', text });
  });

  return (
    <Screen title={t('profile.title')}>
      <Identity />
      <Section title={t('profile.settings')} gap="none">
        <Row
          icon="person-outline"
          title={t('profile.edit')}
          onPress={() => navigate('EditProfile')}
        />
        <LanguageChoice>
          {(name, open) => (
            <Row icon="globe-outline" title={t('language')} value={name} onPress={open} />
          )}
        </LanguageChoice>
        <Slot name="profileRows" />
      </Section>
      <Section title={t('profile.account')} gap="none">
        <Row
          icon="key-outline"
          title={t(hasPassword ? 'password.change' : 'password.set')}
          onPress={() => navigate('Password')}
        />
        <Row
          icon="download-outline"
          title={t('profile.export')}
          subtitle={t(exportData.busy ? 'profile.exporting' : 'profile.exportHint')}
          onPress={exportData.run}
        />
        <Row
          icon="trash-outline"
          title={t('deletion.title')}
          danger
          onPress={() => navigate('DeleteAccount')}
        />
      </Section>
      <Button
        kind="secondary"
        icon="log-out-outline"
        label={t('signOut.action')}
        busy={signOut.busy}
        onPress={signOut.run}
      />
    </Screen>
  );
}
