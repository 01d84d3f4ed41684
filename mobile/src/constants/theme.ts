import type { TextStyle } from 'react-native';

export const COLORS = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  fieldBorder: '#C4C9D2',
  fill: '#EEF0F3',
  text: '#1F2937',
  textMuted: '#4B5563',
  textSecondary: '#6B7280',
  onColor: '#FFFFFF',
  onColorSecondary: '#F1E9EC',
  onColorFill: 'rgba(255, 255, 255, 0.16)',
  success: '#047857',
  successTint: '#D1FAE5',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  highlight: '#FBBF24',
  dark: '#111827',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  transparent: 'transparent',
};

export interface Accent {
  main: string;
  tint: string;
}

/** Each section of the app has its own header and accent color. */
export const SECTION_ACCENTS = {
  register: { main: '#8A1C3F', tint: '#F8E9ED' },
  catalogue: { main: '#065F46', tint: '#E3F3EC' },
  reports: { main: '#1E3A8A', tint: '#E8EDFA' },
  customers: { main: '#6D28D9', tint: '#F3EFFE' },
} satisfies Record<string, Accent>;
export type Section = keyof typeof SECTION_ACCENTS;

export const TONE_ACCENTS = {
  neutral: { main: COLORS.textMuted, tint: COLORS.fill },
  success: { main: COLORS.success, tint: COLORS.successTint },
  warning: { main: COLORS.warning, tint: COLORS.warningTint },
  danger: { main: COLORS.danger, tint: COLORS.dangerTint },
} satisfies Record<string, Accent>;
/** `accent` is the current section's color. */
export type Tone = keyof typeof TONE_ACCENTS | 'accent';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Spacing = keyof typeof SPACING;
export const RADIUS = { sm: 8, md: 12, lg: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const TABLET_MIN_WIDTH = 768;
/** From this width, a long list is a table. */
export const WIDE_MIN_WIDTH = 1000;
/** Below either size, a phone gets tighter layouts. */
export const COMPACT_WINDOW = { width: 360, height: 720 };
export const CONTENT_MAX_WIDTHS = { narrow: 460, form: 680, wide: 1080 };
export const SHADOWS = {
  card: '0 1px 2px rgba(17, 24, 39, 0.06)',
  outlined: '0 0 0 1px #EEF0F3, 0 1px 2px rgba(17, 24, 39, 0.08)',
  floating: '0 6px 16px rgba(17, 24, 39, 0.24)',
};

/** Each weight is a family of its own, since Android does not select a loaded font by `fontWeight`. */
export const FONTS = {
  title: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.title, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: FONTS.title, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: FONTS.title, fontSize: 22, lineHeight: 28 },
  key: { fontFamily: FONTS.medium, fontSize: 24, lineHeight: 30 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyMedium: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  labelStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  amountHero: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1, ...TABULAR },
  amountLarge: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6, ...TABULAR },
  amountMedium: { fontFamily: FONTS.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4, ...TABULAR },
  amountStrong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2, ...TABULAR },
  amount: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22, letterSpacing: -0.2, ...TABULAR },
  amountSmall: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18, letterSpacing: -0.2, ...TABULAR },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;
