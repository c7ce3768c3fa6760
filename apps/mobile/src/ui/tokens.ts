import type { TextStyle } from 'react-native';

export const colors = {
  background: '#000000',
  surface1: '#0D0D0D',
  surface2: '#161616',
  surface3: '#1F1F1F',
  text: '#FFFFFF',
  secondary: '#B8B8B8',
  muted: '#949494',
  /** Text and icons on white or on the accent. */
  inverse: '#000000',
  hairline: 'rgba(255, 255, 255, 0.07)',
  border: '#6B6B6B',
  scrim: 'rgba(0, 0, 0, 0.72)',
  accent: '#9394FF',
  good: '#34D399',
  wait: '#FBBF24',
  bad: '#F87171',
  clear: 'transparent',
} as const;
export type ColorName = keyof typeof colors;

/** A meaning, as the colour of its word or icon and the tint behind it. */
export const tones = {
  neutral: { color: 'secondary', tint: 'rgba(255, 255, 255, 0.09)' },
  accent: { color: 'accent', tint: 'rgba(147, 148, 255, 0.14)' },
  good: { color: 'good', tint: 'rgba(52, 211, 153, 0.14)' },
  wait: { color: 'wait', tint: 'rgba(251, 191, 36, 0.14)' },
  bad: { color: 'bad', tint: 'rgba(248, 113, 113, 0.14)' },
} as const satisfies Record<string, { color: ColorName; tint: string }>;
export type Tone = keyof typeof tones;

/** Covers for things that have no picture. A white icon reads on each. */
export const gradients = [
  ['#6D6EF0', '#23235F'],
  ['#74839C', '#1E2532'],
  ['#E8663C', '#5A1A12'],
  ['#C98A1B', '#4A2A08'],
  ['#5E9E3A', '#173514'],
  ['#1D9DB8', '#0A3345'],
  ['#D94452', '#47101E'],
  ['#D6478F', '#4A1138'],
  ['#17A589', '#083B38'],
  ['#9B59E0', '#32155C'],
  ['#B9776A', '#42221F'],
  ['#2F8FE0', '#0E2A55'],
] as const;

export const typography = {
  display: {
    fontSize: 56,
    lineHeight: 62,
    fontWeight: '800',
    letterSpacing: -1.6,
    fontVariant: ['tabular-nums'],
  },
  title: { fontSize: 36, lineHeight: 42, fontWeight: '800', letterSpacing: -1.2 },
  titleCompact: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.9 },
  figure: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '800',
    letterSpacing: -0.8,
    fontVariant: ['tabular-nums'],
  },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '800', letterSpacing: -0.5 },
  row: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  input: { fontSize: 17, fontWeight: '400' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  label: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** `md` lies between cards, `card` inside one, `gutter` at the screen's edge. */
export const space = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  card: 20,
  gutter: 24,
  section: 32,
} as const;
export type SpaceName = keyof typeof space;

export const radius = { inner: 8, button: 12, card: 16, pill: 999 } as const;

export const sizes = {
  line: 1,
  indicator: 3,
  dot: 8,
  chip: 36,
  touch: 44,
  field: 52,
  button: 56,
  thumbnail: 56,
  tabBar: 64,
  row: 72,
  textArea: 128,
  chart: 160,
  qr: 220,
  dialog: 440,
  listPane: 400,
  column: 480,
  wideColumn: 800,
  /** From this width on, list and detail stand side by side. */
  wideFrom: 900,
  icon: { sm: 16, md: 22, lg: 28, xl: 64 },
} as const;

export const motion = {
  pressScale: 0.97,
  pressOpacity: 0.8,
  disabledOpacity: 0.45,
  enterMs: 180,
  /** Longer than a double tap, and shorter than two taps that are both meant. */
  secondTapMs: 500,
  pulseMs: 800,
  toastMs: 4000,
  longToastMs: 8000,
  typingPauseMs: 250,
  spring: { damping: 14, stiffness: 320, mass: 0.6 },
} as const;
