import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../base/icon';
import { Text } from '../base/text';
import { toneIcons } from '../content/banner';
import { Button } from '../controls/button';
import { colors, radius, sizes, space, tones } from '../tokens';
import { dismissToast, type Toast } from './overlay-store';

/** At the top, clear of the main action and the keyboard. */
export function ToastView({ toast }: { toast: Toast }): ReactElement {
  const { top } = useSafeAreaInsets();
  const { message, tone, action } = toast;
  return (
    <View style={[styles.stage, action ? styles.tappable : styles.inert, { top: top + space.sm }]}>
      <View role={tone === 'bad' ? 'alert' : 'status'} style={styles.toast}>
        <Icon name={toneIcons[tone]} color={tones[tone].color} />
        <Text variant="bodyStrong" grow style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            kind="link"
            label={action.label}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  tappable: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: sizes.dialog,
    minHeight: sizes.button,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: sizes.line,
    borderColor: colors.border,
    backgroundColor: colors.surface3,
  },
  // In large text the action goes under the message, and does not crush it.
  message: { minWidth: '40%', paddingVertical: space.md },
});
