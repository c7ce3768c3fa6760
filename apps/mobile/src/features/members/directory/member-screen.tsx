import { fullName, membershipCovers, type Membership } from '@spotset/core/accounts';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../data';
import { useFormat } from '../../../i18n';
import { navigate, Slot, type ScreenProps } from '../../../shell';
import {
  Badge,
  Button,
  Card,
  IconButton,
  Inline,
  QueryScreen,
  Row,
  Rows,
  Screen,
  space,
  Stack,
  Text,
} from '../../../ui';
import { useT } from '../locales';
import { useMembership } from '../membership-calls';
import { CoachRow } from './coach-row';
import { DeskCodeRow } from './desk-code-row';
import { RemovalButton } from './removal-button';
import { ValiditySheet, type ValidityChange } from './validity-sheet';

function Member(props: { membership: Membership; onRefresh: () => unknown }): ReactElement {
  const { membership, onRefresh } = props;
  const { id, memberNo, userId, email, accountEmail, validUntil } = membership;
  const t = useT();
  const format = useFormat();
  const valid = membershipCovers(validUntil, useToday());
  const [change, setChange] = useState<ValidityChange | null>(null);
  const name = fullName(membership);

  return (
    <Screen
      eyebrow={t('member.number', { memberNo })}
      title={name}
      onRefresh={onRefresh}
      actions={
        <IconButton
          icon="create-outline"
          label={t('member.edit')}
          onPress={() => navigate('EditMember', { id })}
        />
      }
      footer={<Button label={t('validity.renew.title')} onPress={() => setChange('renew')} />}
    >
      <Card gap="xs">
        <Inline justify="between">
          <Text color="muted">{t('field.validUntil')}</Text>
          <Badge
            label={valid ? t('member.valid') : t('member.expired')}
            tone={valid ? 'good' : 'bad'}
          />
        </Inline>
        <Text variant="figure">{format.date(validUntil)}</Text>
      </Card>
      <Rows>
        <Row
          icon="mail-outline"
          title={t('member.listEmail')}
          subtitle={email ?? t('member.noEmail')}
        />
        <Row
          icon="phone-portrait-outline"
          title={t('member.account')}
          subtitle={
            accountEmail ? t('member.signsInAs', { email: accountEmail }) : t('member.noAccount')
          }
        />
        <CoachRow membership={membership} />
        {userId ? (
          <Slot name="memberExtras" props={{ userId, name }} />
        ) : (
          <DeskCodeRow membership={membership} />
        )}
      </Rows>
      <Stack style={styles.endings}>
        {valid && (
          <Button kind="danger" label={t('validity.end.title')} onPress={() => setChange('end')} />
        )}
        <RemovalButton membership={membership} />
      </Stack>
      {change && (
        <ValiditySheet membership={membership} change={change} onClose={() => setChange(null)} />
      )}
    </Screen>
  );
}

export function MemberDetail({ id }: { id: string }): ReactElement {
  const t = useT();
  const query = useMembership(id);
  return (
    <QueryScreen title={t('member.title')} query={query}>
      {(membership) => <Member membership={membership} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  return <MemberDetail id={route.params.id} />;
}

const styles = StyleSheet.create({ endings: { marginTop: space.card } });
