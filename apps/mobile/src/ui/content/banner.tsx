import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { Stack } from '../base/layout';
import { Text } from '../base/text';
import { Button, type Action } from '../controls/button';
import { radius, space, tones, type Tone } from '../tokens';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  good: 'checkmark-circle',
  wait: 'time-outline',
  bad: 'alert-circle-outline',
};

interface BannerProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

export function Banner({
  title,
  message,
  tone = 'neutral',
  icon = toneIcons[tone],
  action,
}: BannerProps): ReactElement {
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon name={icon} color={tones[tone].color} />
      <Stack gap="xxs" align="start" grow>
        {!!title && <Text variant="bodyStrong">{title}</Text>}
        {!!message && <Text color={title ? 'secondary' : 'text'}>{message}</Text>}
        {action && (
          <View style={styles.action}>
            <Button kind="link" {...action} />
          </View>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
  },
  action: { maxWidth: '100%', marginVertical: -space.sm },
});
