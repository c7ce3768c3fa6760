import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, radius, sizes } from '../tokens';
import { qrDrawing } from './qr-drawing';

interface QrCodeProps {
  value: string;
  label: string;
  /** With its margin. */
  size?: number;
  svgRef?: (svg: Svg | null) => void;
}

/** Black on white, within a white margin. */
export function QrCode({ value, label, size = sizes.qr, svgRef }: QrCodeProps): ReactElement {
  const { side, path } = useMemo(() => qrDrawing(value), [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg ref={svgRef} width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
        <Rect width={side} height={side} fill={colors.text} />
        <Path d={path} fill={colors.inverse} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.button },
});
