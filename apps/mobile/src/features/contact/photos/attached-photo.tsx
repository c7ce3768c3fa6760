import type { ThreadPhoto } from '@spotset/core/contact';
import type { ReactElement } from 'react';
import { IconButton, Inline } from '../../../ui';
import { useT } from '../locales';
import { Photo } from './photo';

/** The photo of a draft. */
export function AttachedPhoto({
  photo,
  onRemove,
}: {
  photo: ThreadPhoto;
  onRemove: () => void;
}): ReactElement {
  const t = useT();
  return (
    <Inline>
      <Photo photo={photo} small />
      <IconButton icon="close" label={t('photo.remove')} onPress={onRemove} />
    </Inline>
  );
}
