import type { TextStyle } from 'react-native';

export type Gradient = readonly [string, string];

export const LIGHT_COLORS = {
  /** For the logo, rings and gradients. Too light to stand behind white text. */
  brand: '#F97316',
  primary: '#C2410C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFEDD5',
  onPrimaryContainer: '#7C2D12',
  background: '#FFFFFF',
  /** Sheets, dialogs and floating cards. */
  raised: '#FFFFFF',
  /** The selected segment of a control whose track is `fill`. */
  thumb: '#FFFFFF',
  fill: '#F5F6F7',
  skeleton: '#EBEDEF',
  sidebar: '#FAFBFC',
  tabBar: 'rgba(255, 255, 255, 0.97)',
  text: '#1A1A1A',
  secondaryText: '#5F6368',
  placeholder: '#6B7078',
  divider: '#DADCE0',
  outline: '#8A8F98',
  success: '#047857',
  successContainer: '#D1FAE5',
  student: '#5B21B6',
  studentContainer: '#EDE9FE',
  error: '#C62828',
  errorContainer: '#FDECEC',
  star: '#F59E0B',
  scrim: 'rgba(0, 0, 0, 0.45)',
  /** Viewers and calls are black in both themes. */
  media: '#000000',
  mediaOverlay: 'rgba(0, 0, 0, 0.55)',
  mediaControl: '#3A3A3C',
  onMedia: '#FFFFFF',
  callAccept: '#15803D',
  callEnd: '#DC2626',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  brand: '#FB923C',
  primary: '#FB923C',
  onPrimary: '#431407',
  primaryContainer: '#7C2D12',
  onPrimaryContainer: '#FFEDD5',
  background: '#121212',
  raised: '#161616',
  thumb: '#353535',
  fill: '#1E1E1E',
  skeleton: '#262626',
  sidebar: '#1A1A1A',
  tabBar: 'rgba(26, 26, 26, 0.97)',
  text: '#F5F5F5',
  secondaryText: '#D1D5DB',
  placeholder: '#9CA3AF',
  divider: '#353535',
  outline: '#6B7280',
  success: '#34D399',
  successContainer: '#064E3B',
  student: '#C4B5FD',
  studentContainer: '#3B1A78',
  error: '#EF9A9A',
  errorContainer: '#4A1717',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** The first four stand behind `text`; the others stand behind `onMedia`. */
export const LIGHT_GRADIENTS = {
  peach: ['#FFEDD5', '#FFE0D3'] as Gradient,
  mint: ['#DCFCE7', '#CCF3EE'] as Gradient,
  lilac: ['#EDE9FE', '#FAE4F6'] as Gradient,
  sky: ['#E0F2FE', '#E0E7FF'] as Gradient,
  silver: ['#64748B', '#293548'] as Gradient,
  gold: ['#A16207', '#6B3410'] as Gradient,
  platinum: ['#4F46E5', '#1E1B4B'] as Gradient,
  call: ['#7C2D12', '#1C0B14'] as Gradient,
};

export type ThemeGradients = typeof LIGHT_GRADIENTS;
export type GradientName = keyof ThemeGradients;

export const DARK_GRADIENTS: ThemeGradients = {
  ...LIGHT_GRADIENTS,
  peach: ['#4A2410', '#3A1A1A'],
  mint: ['#0F3A2A', '#0F3336'],
  lilac: ['#2E2157', '#3D1D42'],
  sky: ['#12324A', '#212552'],
};

export const PASTEL_GRADIENT_NAMES = ['peach', 'mint', 'lilac', 'sky'] as const;

export const ACCENT_SEED_COLORS = {
  Tangerine: '#F97316',
  Chilli: '#E11D48',
  Plum: '#9333EA',
  Blueberry: '#2563EB',
  Mint: '#0D9488',
  Matcha: '#65A30D',
};

export type AccentName = keyof typeof ACCENT_SEED_COLORS;
export const DEFAULT_ACCENT: AccentName = 'Tangerine';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  gradients: ThemeGradients;
}

/** A meaning that a tag or notice carries, as a pair of colours with enough contrast. */
export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'skeleton' },
  primary: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  student: { foreground: 'student', background: 'studentContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  overlay: { foreground: 'onMedia', background: 'mediaOverlay' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type ToneName = keyof typeof TONES;

export const TYPOGRAPHY = {
  amount: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.5 },
  name: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  /** 16 keeps mobile Safari from zooming in on a focused field. */
  input: { fontSize: 16, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
