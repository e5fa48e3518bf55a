export const colors = {
  background: '#000000',
  card: '#1C1C1E',
  field: '#2C2C2E',
  control: '#3A3A3C',
  text: '#FFFFFF',
  secondaryText: '#A1A1A6',
  destructive: '#FF6961',
  /** Text and icons on a solid palette colour. */
  onColor: '#000000',
  translucent: 'rgba(255, 255, 255, 0.1)',
  border: 'rgba(255, 255, 255, 0.14)',
  separator: 'rgba(255, 255, 255, 0.08)',
  tabBar: 'rgba(34, 34, 36, 0.94)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;

/** A foreground colour and the card background that goes with it. */
export interface ColorPair {
  color: string;
  tint: string;
}

export const palette = {
  lime: { color: '#9DEC2C', tint: '#1A2E05' },
  yellow: { color: '#FEE522', tint: '#2E2A06' },
  pink: { color: '#FF6482', tint: '#370411' },
  purple: { color: '#C08AF2', tint: '#2A1B3D' },
  blue: { color: '#00B7FE', tint: '#011E29' },
  teal: { color: '#00C7BE', tint: '#022B29' },
  orange: { color: '#FF9500', tint: '#331E00' },
} as const satisfies Record<string, ColorPair>;

export const accent = palette.lime;

export const metricColors = {
  time: palette.yellow,
  reps: palette.pink,
  weight: palette.purple,
  distance: palette.blue,
  schedule: palette.blue,
  rest: palette.teal,
  record: palette.orange,
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
  screenMargin: 16,
} as const;

export const radii = { field: 14, card: 24, panel: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  chip: 36,
  button: 54,
  row: 52,
  thumbnail: 52,
  tabBar: 64,
  iconSmall: 16,
  icon: 22,
  iconLarge: 36,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  figure: 'BarlowCondensed_600SemiBold',
} as const;

export const textStyles = {
  largeTitle: {
    fontFamily: fonts.bold,
    fontSize: 34,
    lineHeight: 41,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  section: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} as const;

/** Has no lineHeight, which misaligns single-line inputs on iOS. */
export const inputTextStyle = {
  fontFamily: fonts.regular,
  fontSize: 17,
  color: colors.text,
} as const;

/** Font sizes of a large number and of its unit. */
export const figureSizes = {
  small: { value: 24, unit: 17 },
  medium: { value: 30, unit: 18 },
  large: { value: 40, unit: 24 },
} as const;

export const MAX_FONT_SCALE = 1.5;
