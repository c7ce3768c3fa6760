import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { hasLargeText } from '../base/layout';
import { Pressable } from '../base/pressable';
import { Text } from '../base/text';
import { useOverlayStore } from '../overlays/overlay-store';
import { colors, radius, sizes, space } from '../tokens';
import { buttonKinds, type ButtonKind } from './button-kinds';
import { noteTap } from './last-tap';

/** Something to do, as empty states, banners and frames are told it. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

export interface ButtonProps extends Omit<Action, 'onPress'> {
  onPress?: () => unknown;
  kind?: Exclude<ButtonKind, 'good'>;
  small?: boolean;
  /** Shares a wrapping row equally with its neighbours, or in large text takes a line of it. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what is acted on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  kind = 'primary',
  small = kind === 'link',
  grow,
  busy,
  disabled,
  spokenLabel,
}: ButtonProps): ReactElement {
  const { fill } = buttonKinds[kind];
  const roomy = !hasLargeText();
  const ink = disabled ? 'muted' : buttonKinds[kind].ink;
  // While a question is open, it is the app that waits for her.
  const working = useOverlayStore(({ question }) => busy && !question);
  return (
    <Pressable
      aria-label={spokenLabel}
      aria-busy={working}
      disabled={disabled || busy}
      onPress={() => {
        noteTap();
        onPress?.();
      }}
      style={[
        styles.button,
        small && styles.small,
        kind === 'link' && styles.link,
        grow && (roomy ? styles.grow : styles.wholeLine),
        { backgroundColor: disabled && fill !== colors.clear ? colors.surface3 : fill },
      ]}
    >
      {working ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && roomy && <Icon name={icon} size={small ? 'sm' : 'md'} color={ink} />
      )}
      <Text variant={small ? 'bodyStrong' : 'row'} color={ink} align="center">
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  small: { minHeight: sizes.touch },
  link: { paddingHorizontal: space.none },
  grow: { flex: 1 },
  wholeLine: { width: '100%' },
});
