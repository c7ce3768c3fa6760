import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Stack } from '../base/layout';
import { Text } from '../base/text';
import { Button, type Action } from '../controls/button';
import { space, type SpaceName } from '../tokens';

interface SectionProps {
  title: string;
  action?: Action;
  /** Between the children: `none` for rows. */
  gap?: SpaceName;
  /** Without any, it is a heading among a list's items. */
  children?: ReactNode;
}

export function Section({ title, action, gap = 'md', children }: SectionProps): ReactElement {
  return (
    <Stack gap={gap === 'none' ? 'xs' : 'md'} style={styles.section}>
      <Inline justify="between" gap="md" wrap>
        <Text variant="label" color="muted" heading={2}>
          {title}
        </Text>
        {action && (
          <View style={styles.action}>
            <Button kind="link" {...action} />
          </View>
        )}
      </Inline>
      {children != null && <Stack gap={gap}>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.section - space.md },
  action: { flexShrink: 1, marginVertical: -space.md },
});
