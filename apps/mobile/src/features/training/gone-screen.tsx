import type { ReactElement } from 'react';
import { errorCodeText } from '../../i18n';
import { goBack } from '../../shell';
import { Empty, Screen } from '../../ui';
import { useT } from './locales';

/** In place of a record that was deleted, perhaps on another device. */
export function GoneScreen({ title }: { title: string }): ReactElement {
  const t = useT();
  return (
    <Screen title={title}>
      <Empty
        icon="trash-outline"
        title={errorCodeText('not_found')}
        action={{ label: t('goBack'), onPress: goBack }}
      />
    </Screen>
  );
}
