import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Inline, Stack } from '../base/layout';
import { Text } from '../base/text';
import { IconButton } from '../controls/icon-button';
import { PastDoubleTap } from '../controls/past-double-tap';
import { useT } from '../locales';
import { space } from '../tokens';
import { Overlays } from './overlays';
import { Panel } from './panel';

export interface SheetProps {
  /** It may also simply be mounted while it is open. */
  visible?: boolean;
  title: string;
  onClose: () => void;
  /** Buttons pinned under the content. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlatList. The sheet is then tall. */
  scroll?: boolean;
  children: ReactNode;
}

export function Sheet({
  visible = true,
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement | null {
  const t = useT();
  if (!visible) return null;
  return (
    <Panel label={title} onClose={onClose} tall={!scroll} overlays={<Overlays />}>
      <Inline style={styles.header}>
        <Text variant="heading" heading={2} grow>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={onClose} />
      </Inline>
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <Stack grow style={styles.fixed}>
          {children}
        </Stack>
      )}
      {!!footer && (
        <Stack style={styles.footer}>
          <PastDoubleTap>{footer}</PastDoubleTap>
        </Stack>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { padding: space.lg, paddingLeft: space.gutter, paddingBottom: space.md },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  fixed: { paddingHorizontal: space.gutter, paddingTop: space.xs },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm, paddingBottom: space.lg },
});
