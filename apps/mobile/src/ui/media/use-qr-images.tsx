import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type Svg from 'react-native-svg';
import { QrCode } from './qr-code';

const PRINT_SIZE = 600;

interface Job {
  values: readonly string[];
  svgs: Svg[];
  finish: (images: Promise<string[]>) => void;
}

function toPng(svg: Svg): Promise<string> {
  return new Promise((resolve) =>
    svg.toDataURL((base64) => resolve(`data:image/png;base64,${base64.replace(/\s/g, '')}`)),
  );
}

/** Turns `QrCode`s into PNG data URLs for a printed page. Render `canvas` anywhere on the screen. */
export function useQrImages(): {
  draw: (values: readonly string[]) => Promise<string[]>;
  canvas: ReactNode;
} {
  const [job, setJob] = useState<Job | null>(null);
  return {
    draw: (values) =>
      new Promise<string[]>((finish) => setJob({ values, svgs: [], finish })).finally(() =>
        setJob(null),
      ),
    canvas: job && (
      <View
        aria-hidden
        onLayout={() => job.finish(Promise.all(job.svgs.map(toPng)))}
        style={styles.unseen}
      >
        {job.values.map((value, index) => (
          <QrCode
            key={index}
            value={value}
            label={value}
            size={PRINT_SIZE}
            svgRef={(svg) => {
              if (svg) job.svgs[index] = svg;
            }}
          />
        ))}
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.01 },
});
