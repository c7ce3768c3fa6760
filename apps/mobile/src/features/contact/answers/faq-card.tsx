import type { FaqEntry } from '@spotset/core/contact';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Inline, Pressable, space, Text } from '../../../ui';

/** A question that unfolds its answer. */
export function FaqCard({ entry }: { entry: FaqEntry }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <Card padding="none" gap="none">
      <Pressable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Inline padding="lg">
          <Text variant="bodyStrong" grow>
            {entry.question}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />
        </Inline>
      </Pressable>
      {open && (
        <Text selectable color="secondary" style={styles.answer}>
          {entry.answer}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { padding: space.lg, paddingTop: space.none } });
