import { Image, type ImageSource } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../base/icon';
import { gradients, radius, sizes } from '../tokens';
import { Gradient } from './gradient';

interface CoverProps {
  /** The same seed, such as a name, always gives the same gradient. A number picks one directly. */
  seed: string | number;
  icon: IconName;
  /** Drawn over the gradient once it has loaded. */
  image?: ImageSource | string | null;
  /** A square thumbnail, a 16:9 banner, or all of its parent. */
  shape?: 'thumbnail' | 'banner' | 'fill';
}

function gradientOf(seed: string | number): number {
  const hash =
    typeof seed === 'number'
      ? seed
      : Array.from(seed).reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) >>> 0, 0);
  return hash % gradients.length;
}

export function Cover({ seed, icon, image, shape = 'thumbnail' }: CoverProps): ReactElement {
  return (
    <Gradient aria-hidden index={gradientOf(seed)} style={[styles.cover, styles[shape]]}>
      <Icon name={icon} size={shape === 'thumbnail' ? 'lg' : 'xl'} />
      {!!image && (
        <Image
          recyclingKey={typeof image === 'string' ? image : image.uri}
          source={image}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.button },
  banner: { aspectRatio: 16 / 9, borderRadius: radius.card },
  fill: { flex: 1 },
});
