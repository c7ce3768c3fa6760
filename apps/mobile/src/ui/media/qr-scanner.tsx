import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QrCamera, useCameraAccess } from '../../device/camera';
import { Text } from '../base/text';
import { useT } from '../locales';
import { Empty, type EmptyProps } from '../states/empty';
import { colors, radius, sizes } from '../tokens';

interface QrScannerProps {
  /** Called once for a code, however long it stays in view. */
  onScan: (text: string) => void;
  paused?: boolean;
  /** What to do with the camera, shown only while it can be used. */
  hint: string;
  /** The other way to do the job, shown whenever it cannot. */
  fallback?: string;
}

/** A square camera view that reads QR codes, or says why it cannot. */
export function QrScanner({ onScan, paused, hint, fallback }: QrScannerProps): ReactElement {
  const t = useT();
  const access = useCameraAccess();
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);

  const note = (text: string): ReactElement => (
    <Text color="muted" align="center">
      {text}
    </Text>
  );
  const instead = (words: Omit<EmptyProps, 'icon'>): ReactElement => (
    <>
      <Empty icon="camera-outline" {...words} />
      {!!fallback && note(fallback)}
    </>
  );
  if (access.state === 'unasked') {
    return instead({
      title: t('camera.askTitle'),
      message: t('camera.askMessage'),
      action: { label: t('camera.allow'), onPress: access.ask },
    });
  }
  if (access.state === 'denied') {
    return instead({
      title: t('camera.deniedTitle'),
      message: t('camera.deniedMessage'),
      action: access.openSettings
        ? { label: t('camera.settings'), onPress: access.openSettings }
        : { label: t('retry'), onPress: access.ask },
    });
  }
  if (failed) {
    return instead({
      title: t('camera.failed'),
      action: { label: t('retry'), onPress: () => setFailed(false) },
    });
  }
  return (
    <>
      <View accessible role="img" aria-label={t('camera.view')} style={styles.frame}>
        {access.state === 'granted' && focused && (
          <QrCamera onScan={onScan} paused={paused} onFail={() => setFailed(true)} />
        )}
        <View style={styles.target} />
      </View>
      {note(hint)}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: sizes.listPane,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface1,
  },
  target: {
    width: '64%',
    aspectRatio: 1,
    borderRadius: radius.card,
    borderWidth: sizes.indicator,
    borderColor: colors.accent,
  },
});
