import type { ReactElement } from 'react';
import { errorCodeText } from '../../i18n';
import { useT } from '../locales';
import { Empty, type EmptyProps } from '../states/empty';
import { Screen } from './screen';
import { useClose } from './use-close';

interface GoneScreenProps extends Partial<Pick<EmptyProps, 'icon' | 'action'>> {
  title: string;
  message?: string;
}

/** In place of a record that was deleted, perhaps on another device. By default it leads back. */
export function GoneScreen({ title, icon, message, action }: GoneScreenProps): ReactElement {
  const t = useT();
  const close = useClose();
  return (
    <Screen title={title}>
      <Empty
        icon={icon ?? 'trash-outline'}
        title={message ?? errorCodeText('not_found').replace(/\.$/, '')}
        action={action ?? { label: t('goBack'), onPress: close }}
      />
    </Screen>
  );
}
