import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { Pressable } from '../base/pressable';
import { CountBadge } from '../content/badge';
import { motion, radius, sizes, space } from '../tokens';
import { buttonKinds, type ButtonKind } from './button-kinds';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. Say the count in it too. */
  label: string;
  onPress: () => unknown;
  kind?: Exclude<ButtonKind, 'link'>;
  count?: number;
  large?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  kind = 'secondary',
  count = 0,
  large,
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        large && styles.large,
        disabled && styles.disabled,
        { backgroundColor: buttonKinds[kind].fill },
      ]}
    >
      <Icon name={icon} size={large ? 'lg' : 'md'} color={buttonKinds[kind].ink} />
      {count > 0 && (
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  large: { width: sizes.button, height: sizes.button },
  disabled: { opacity: motion.disabledOpacity },
  count: { position: 'absolute', top: -space.xxs, right: -space.xs },
});
