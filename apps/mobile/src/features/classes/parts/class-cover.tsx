import { classIcons, type ClassIcon } from '@spotset/core/classes';
import { memo } from 'react';
import { Cover, type IconName } from '../../../ui';
import { mediaUrl } from '../../media/media-url';

export const classIconNames: Record<ClassIcon, IconName> = {
  fitness: 'flash',
  strength: 'barbell',
  cardio: 'fitness',
  cycling: 'sport-cycling',
  running: 'sport-running',
  rowing: 'sport-rowing',
  boxing: 'sport-boxing',
  dance: 'musical-notes',
  yoga: 'sport-yoga',
  pilates: 'sport-gymnastics',
  stretching: 'body',
  swimming: 'sport-swimming',
};

interface ClassCoverProps {
  icon: ClassIcon;
  imageUrl?: string | null;
  shape?: 'thumbnail' | 'banner' | 'fill';
}

export const ClassCover = memo(function ClassCover({ icon, imageUrl, shape }: ClassCoverProps) {
  return (
    <Cover
      seed={classIcons.indexOf(icon)}
      icon={classIconNames[icon]}
      image={imageUrl && mediaUrl(imageUrl)}
      shape={shape}
    />
  );
});
