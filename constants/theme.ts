/** Colours that are the same in both themes: the brand, rewards, and camera and video screens. */
const FIXED_COLORS = {
  indigo: '#3E4260',
  indigoDark: '#2E3250',
  indigoLight: '#5A5E7A',
  cream: '#FFEAD7',
  gold: '#D4AF37',
  flame: '#F97316',
  white: '#FFFFFF',
  black: '#0A0A0A',
  ink: '#1A1A1A',
  transparentBlack: 'rgba(10, 10, 10, 0)',
  scrim: 'rgba(10, 10, 10, 0.6)',
  heavyScrim: 'rgba(10, 10, 10, 0.88)',
  /** Text and fills on the screen background, which is dark in both themes. */
  onBackgroundMuted: '#D8D9E4',
  onBackgroundFill: 'rgba(255, 255, 255, 0.14)',
  onBackgroundDivider: 'rgba(255, 255, 255, 0.18)',
  videoPanel: '#1C1C1E',
  videoControl: 'rgba(58, 58, 60, 0.92)',
  videoTrack: 'rgba(255, 255, 255, 0.3)',
  signalGreen: '#30D158',
  signalAmber: '#FF9F0A',
  signalRed: '#FF453A',
  /** Illustrations. */
  skin: '#EDBE98',
  skinShade: '#CF9870',
  giShade: '#DDDFEB',
  giSeam: '#A9ADC6',
  mountain: '#9296B8',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#3E4260',
  backgroundEnd: '#363A58',
  card: '#FFFFFF',
  subtleFill: '#F5F5F7',
  divider: '#E5E5EA',
  track: '#E5E5EA',
  text: '#1A1A1A',
  textMuted: '#666666',
  accentText: '#2E3250',
  accentFill: '#3E4260',
  onAccentFill: '#FFFFFF',
  accentTint: '#ECECF3',
  chartBar: '#5A5E7A',
  /** Calendar days, from no practice to well above the goal. */
  shade0: '#F5F5F7',
  shade1: '#DDDEEB',
  shade2: '#AEB1CB',
  shade3: '#5A5E7A',
  shade4: '#2E3250',
  goalMark: '#D4AF37',
  rewardStart: '#FAF0D2',
  rewardEnd: '#FFFCF3',
  rewardText: '#7A5F00',
  lockedEmblemDisc: '#ECECF3',
  lockedEmblemMotif: '#8487A1',
  success: '#1F7A35',
  warning: '#B25000',
  error: '#D70015',
  onError: '#FFFFFF',
  blue: '#1D5FC2',
  violet: '#7141C9',
  switchOn: '#3E4260',
  switchOff: '#C7C7CC',
  tabBar: '#2E3250',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

const DARK_COLORS: ThemeColors = {
  ...FIXED_COLORS,
  background: '#0A0A0A',
  backgroundEnd: '#0A0A0A',
  card: '#1C1C1E',
  subtleFill: '#2C2C2E',
  divider: '#38383A',
  track: '#3A3A3C',
  text: '#FFFFFF',
  textMuted: '#AEAEB2',
  accentText: '#FFEAD7',
  accentFill: '#FFEAD7',
  onAccentFill: '#2E3250',
  accentTint: '#2E3250',
  chartBar: '#9296B8',
  shade0: '#262628',
  shade1: '#33364F',
  shade2: '#40446B',
  shade3: '#51578F',
  shade4: '#656CB8',
  goalMark: '#FFD966',
  rewardStart: '#3A3218',
  rewardEnd: '#24221C',
  rewardText: '#E3C45C',
  lockedEmblemDisc: '#2C2C2E',
  lockedEmblemMotif: '#7C7F96',
  success: '#30D158',
  warning: '#FF9F0A',
  error: '#FF6961',
  onError: '#0A0A0A',
  blue: '#6FB0FF',
  violet: '#BDA1FF',
  switchOn: '#9296B8',
  switchOff: '#48484A',
  tabBar: '#2E3250',
};

export const THEME_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const SCREEN_GUTTER = SPACING.lg;
export const RADIUS = { control: 12, button: 16, card: 20, sheet: 32, pill: 999 } as const;
export const DURATION_MS = { fast: 150, normal: 250, slow: 400 } as const;
export const MIN_TOUCH_SIZE = 44;
export const TAB_BAR_HEIGHT = 68;
