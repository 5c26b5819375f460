import type { TextStyle, ViewStyle } from 'react-native';

export const colors = {
  navy: '#0E1734',
  navyLight: '#1B2C66',
  /** For progress, and the main action on navy. Never text on white. */
  orange: '#F78B20',
  white: '#FFFFFF',
  black: '#000000',
  clear: 'transparent',
  /** A grey that shows on white and on navy. */
  ripple: 'rgba(148, 158, 184, 0.3)',

  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#ECECED',
  fill: '#F3F4F6',
  fieldBorder: '#E5E7EB',
  /** Chevrons, outlines and idle marks. Too pale for text. */
  faint: '#9CA3AF',
  mist: '#C7CCDD',

  text: '#111827',
  secondary: '#4B5563',
  meta: '#6B7280',
  danger: '#B91C1C',

  onNavy: '#D5DBF2',
  orangeOnNavy: '#FDBA74',
  fillOnNavy: 'rgba(255, 255, 255, 0.1)',
  trackOnNavy: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(14, 23, 52, 0.6)',
};
export type ColorName = keyof typeof colors;

export const tones = {
  green: { fill: '#DCFCE7', wash: '#F0FDF4', text: '#166534' },
  amber: { fill: '#FEF3C7', wash: '#FFFBEB', text: '#92400E' },
  red: { fill: '#FEE2E2', wash: '#FEF2F2', text: '#B91C1C' },
  blue: { fill: '#DBEAFE', wash: '#EFF6FF', text: '#1E3A8A' },
  grey: { fill: colors.fill, wash: colors.page, text: colors.secondary },
};
export type Tone = keyof typeof tones;

export const placeColors = {
  spot: '#C2410C',
  session: '#1D4ED8',
  bivouac: '#15803D',
};

/** The ridge scene and other drawings. */
export const artColors = {
  sky: '#24367C',
  dusk: '#8A5648',
  farRidge: '#3D4F96',
  nearRidge: '#24336F',
  snow: '#C9D1F2',
  gear: '#6674AE',
  farLimb: '#A3ADD6',
};

export const fonts = {
  medium: 'Archivo-Medium',
  semiBold: 'Archivo-SemiBold',
  body: 'Lato-Regular',
};

export const textStyles = {
  display: { fontFamily: fonts.semiBold, fontSize: 34, lineHeight: 40 },
  timer: {
    fontFamily: fonts.semiBold,
    fontSize: 54,
    lineHeight: 60,
    fontVariant: ['tabular-nums'],
  },
  hero: { fontFamily: fonts.semiBold, fontSize: 24, lineHeight: 30 },
  header: { fontFamily: fonts.medium, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  lead: { fontFamily: fonts.body, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.body, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.body, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const radius = { control: 10, tile: 12, card: 16, sheet: 28, pill: 999 };

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 };

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Only for what floats over a map, a photo or another screen. */
export const floating: ViewStyle = {
  boxShadow: '0 2px 8px rgba(14, 23, 52, 0.16)',
};
