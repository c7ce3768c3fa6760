import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconDisc, type IconName } from '../base/icon';
import { Stack } from '../base/layout';
import { Text } from '../base/text';
import { Button, type Action } from '../controls/button';
import { sizes, space, type Tone } from '../tokens';

export interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: Action;
  tone?: Tone;
  children?: ReactNode;
}

export function Empty({ icon, title, message, action, tone, children }: EmptyProps): ReactElement {
  return (
    <Stack gap="card" align="center" style={styles.empty}>
      <IconDisc name={icon} tone={tone} large />
      <Stack gap="sm" style={styles.words}>
        <Text variant="heading" align="center" heading={2}>
          {title}
        </Text>
        {!!message && (
          <Text color="secondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {action && <Button small {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { paddingVertical: space.section },
  words: { width: '100%', maxWidth: sizes.listPane },
});
