import { create } from 'qrcode';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import { colors, radius, sizes } from '../tokens';

const MARGIN_MODULES = 4;
const ERROR_CORRECTION = 'M';

interface QrCodeProps {
  value: string;
  label: string;
  /** With its margin. */
  size?: number;
  svgRef?: (svg: Svg | null) => void;
}

/** Black on white, within the white margin that a scanner needs on a dark screen. */
export function QrCode({ value, label, size = sizes.qr, svgRef }: QrCodeProps): ReactElement {
  // Only the size is wanted here, so a fixed mask skips the search for the best one.
  const modules = useMemo(
    () => create(value, { errorCorrectionLevel: ERROR_CORRECTION, maskPattern: 0 }).modules.size,
    [value],
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <QRCode
        value={value}
        size={size}
        ecl={ERROR_CORRECTION}
        quietZone={(MARGIN_MODULES * size) / modules}
        color={colors.inverse}
        backgroundColor={colors.text}
        getRef={svgRef}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.button },
});
