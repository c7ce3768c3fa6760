import { mediaKindOf } from '@spotset/core/media';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, VideoPlayer } from '../../ui';
import { mediaUrl } from './media-url';

interface MediaPreviewProps {
  address: string;
  title: string;
  /** A video that fails offers its own retry. */
  onPictureError?: () => void;
}

/** A stored video or picture, whichever the address names. */
export function MediaPreview({ address, title, onPictureError }: MediaPreviewProps): ReactElement {
  const source = mediaUrl(address);
  return mediaKindOf(address) === 'video' ? (
    <VideoPlayer source={source} title={title} />
  ) : (
    <Image
      source={source}
      accessibilityLabel={title}
      contentFit="contain"
      onError={onPictureError}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, borderRadius: radius.card, backgroundColor: colors.surface1 },
});
