import { colors, tones, type ColorName } from '../tokens';

export const buttonKinds = {
  primary: { fill: colors.text, ink: 'inverse' },
  secondary: { fill: tones.neutral.tint, ink: 'text' },
  good: { fill: colors.good, ink: 'inverse' },
  danger: { fill: tones.bad.tint, ink: 'bad' },
  quiet: { fill: colors.clear, ink: 'secondary' },
  link: { fill: colors.clear, ink: 'accent' },
} satisfies Record<string, { fill: string; ink: ColorName }>;

export type ButtonKind = keyof typeof buttonKinds;
