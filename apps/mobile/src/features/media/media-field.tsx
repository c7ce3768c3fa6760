import { MAX_MEDIA_MB, MAX_PICTURE_MB, UPLOAD_RUNNING, type MediaKind } from '@spotset/core/media';
import type { ReactElement } from 'react';
import { pickMedia } from '../../device/pick';
import { useFormat } from '../../i18n';
import {
  Button,
  Card,
  Field,
  IconButton,
  Inline,
  ProgressBar,
  Stack,
  Text,
  toastError,
  type FieldProps,
} from '../../ui';
import { useT } from './locales';
import { MediaPreview } from './media-preview';
import { useUpload } from './use-upload';

interface MediaFieldProps<Value> extends FieldProps {
  kind: MediaKind | 'any';
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function UploadProgress({ share, onStop }: { share: number; onStop: () => void }): ReactElement {
  const t = useT();
  const label = t('uploading', { share: useFormat().percent(share) });
  return (
    <Card padding="lg">
      <Inline gap="md">
        <Stack gap="sm" grow>
          <Text variant="bodyStrong" tabular>
            {label}
          </Text>
          <ProgressBar value={share} label={label} />
        </Stack>
        <IconButton icon="close" label={t('stop')} onPress={onStop} />
      </Inline>
    </Card>
  );
}

/** Picks files, uploads them with progress, and holds their addresses. */
export function MediaListField(props: MediaFieldProps<string[]> & { max: number }): ReactElement {
  const { kind, value, onChange, max, ...field } = props;
  const t = useT();
  const upload = useUpload(kind);
  const stored = (value ?? []).filter((address) => address !== UPLOAD_RUNNING);
  const uploading = value?.includes(UPLOAD_RUNNING);

  async function add(): Promise<void> {
    const file = await (kind === 'any' ? pickMedia('image', 'video') : pickMedia(kind));
    if (!file) return;
    onChange([...stored, UPLOAD_RUNNING]);
    const media = await upload.start(file);
    onChange(media ? [...stored, media.url] : stored);
  }

  return (
    <Field
      hint={t(`accepted.${kind}`, { videoMb: MAX_MEDIA_MB, pictureMb: MAX_PICTURE_MB })}
      {...field}
      error={upload.error ?? field.error}
    >
      {stored.map((address, index) => {
        const title = stored.length > 1 ? `${field.label} ${index + 1}` : field.label;
        return (
          <Stack key={address} gap="sm">
            <MediaPreview address={address} title={title} />
            <Button
              small
              kind="quiet"
              icon="trash-outline"
              label={t('remove')}
              spokenLabel={`${t('remove')}: ${title}`}
              disabled={uploading}
              onPress={() => onChange(stored.filter((other) => other !== address))}
            />
          </Stack>
        );
      })}
      {uploading && <UploadProgress share={upload.progress} onStop={upload.stop} />}
      {!uploading && stored.length < max && (
        <Button
          kind="secondary"
          icon="cloud-upload-outline"
          label={t(`add.${kind}`)}
          onPress={() => add().catch(toastError)}
        />
      )}
    </Field>
  );
}

export function MediaField(props: MediaFieldProps<string | null>): ReactElement {
  return (
    <MediaListField
      {...props}
      max={1}
      value={props.value ? [props.value] : []}
      onChange={([address = null]) => props.onChange(address)}
    />
  );
}
