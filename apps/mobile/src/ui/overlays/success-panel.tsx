import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { IconName } from '../base/icon';
import { Button } from '../controls/button';
import { PastDoubleTap } from '../controls/past-double-tap';
import { useT } from '../locales';
import { Empty } from '../states/empty';
import { space, type Tone } from '../tokens';
import { Overlays } from './overlays';
import { Panel } from './panel';

interface SuccessPanelProps {
  title: string;
  message?: string;
  onClose: () => void;
  tone?: Tone;
  icon?: IconName;
  /** Further facts and offers, above "Done". */
  children?: ReactNode;
}

/** The confirmation with a green tick. Mount it to show it. */
export function SuccessPanel({
  title,
  message,
  onClose,
  tone = 'good',
  icon = 'checkmark',
  children,
}: SuccessPanelProps): ReactElement {
  const t = useT();
  return (
    <Panel label={title} onClose={onClose} overlays={<Overlays />}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Empty icon={icon} tone={tone} title={title} message={message} />
        <PastDoubleTap>
          {children}
          <Button label={t('done')} onPress={onClose} />
        </PastDoubleTap>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, padding: space.gutter, paddingTop: space.none },
});
