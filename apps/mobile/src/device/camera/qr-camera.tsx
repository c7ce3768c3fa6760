import { SECOND } from '@spotset/core';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clock } from '../../data/clock';
import { haptics } from '../haptics';
import { prepareDecoder } from './prepare-decoder';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
/** A code counts anew once it has been out of view for this long. */
const FORGET_AFTER = 3 * SECOND;

interface QrCameraProps {
  onScan: (text: string) => void;
  onFail: () => void;
  paused?: boolean;
}

/** Fills its parent. */
export function QrCamera({ onScan, onFail, paused }: QrCameraProps): ReactNode {
  const [ready, setReady] = useState(false);
  const fail = useEffectEvent(onFail);
  useEffect(() => {
    prepareDecoder().then(
      () => setReady(true),
      () => fail(),
    );
  }, []);

  const last = useRef({ text: '', seenAt: 0 });
  const see = (text: string): void => {
    const seenAt = clock.now().getTime();
    const stillInView = text === last.current.text && seenAt - last.current.seenAt < FORGET_AFTER;
    if (stillInView || !paused) last.current = { text, seenAt };
    if (stillInView || paused) return;
    haptics.tick();
    onScan(text);
  };
  if (!ready) return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        facing="back"
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => see(data)}
        onMountError={onFail}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
