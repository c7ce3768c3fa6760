import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { queryClient, useOnline, useToday, useUser } from '../../data';
import { errorCodeText, useFormat } from '../../i18n';
import { Slot } from '../../shell';
import { Banner, Inline, Screen, space, Wordmark } from '../../ui';
import { useT } from './locales';

export function HomeScreen(): ReactElement {
  const t = useT();
  const format = useFormat();
  const { firstName } = useUser();
  const today = useToday();
  const online = useOnline();
  return (
    <Screen
      hero={
        <Inline justify="between" style={styles.masthead}>
          <Wordmark />
          <Inline>
            <Slot name="headerButtons" />
          </Inline>
        </Inline>
      }
      eyebrow={format.date(today, 'long')}
      title={t('greeting', { name: firstName })}
      onRefresh={() => queryClient.invalidateQueries()}
    >
      {!online && (
        <Banner
          icon="cloud-offline-outline"
          title={errorCodeText('offline')}
          message={t('offline')}
        />
      )}
      <Slot name="homeCards" />
    </Screen>
  );
}

const styles = StyleSheet.create({ masthead: { marginBottom: space.sm } });
