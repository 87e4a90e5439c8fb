import { BRAND } from '../../core/brand';

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
  huge: 48,
} as const;
export const RADIUS = { xs: 6, sm: 10, md: 14, lg: 20, xl: 28, header: 32, pill: 999 } as const;

export const LAYOUT = {
  touchTarget: 44,
  controlHeight: 50,
  tabBarHeight: 72,
  tabBarInset: 14,
  formWidth: 640,
  contentWidth: 1080,
  wideWindowWidth: 900,
  wideWindowHeight: 500,
} as const;

export const TYPOGRAPHY = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '900', letterSpacing: -0.8 },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '900', letterSpacing: -0.5 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '900', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const;

export const ELEVATION = {
  low: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.05)' },
  medium: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.08)' },
  high: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.12)' },
} as const;

export const DISABLED_STYLE = { opacity: 0.5 } as const;

/** Colours that are the same in both themes: on the brand gradient, over the camera, and paper. */
export const FIXED_COLORS = {
  gradient: [BRAND.primary, BRAND.navy],
  accent: BRAND.accent,
  onAccent: BRAND.text,
  onDark: '#FFFFFF',
  onDarkSecondary: '#CFE0EA',
  onDarkFill: 'rgba(255, 255, 255, 0.14)',
  onDarkFaint: 'rgba(255, 255, 255, 0.05)',
  scrim: 'rgba(8, 12, 24, 0.6)',
  cameraBackground: '#000000',
  paper: '#FFFFFF',
  onPaperSecondary: BRAND.textSecondary,
  ink: BRAND.navy,
  inkFill: 'rgba(0, 40, 115, 0.12)',
  accentFill: 'rgba(245, 158, 11, 0.2)',
} as const;

export type Tone = 'primary' | 'neutral' | 'info' | 'violet' | 'success' | 'warning' | 'danger';
type ColorName =
  | 'primary'
  | 'primaryFill'
  | 'background'
  | 'surface'
  | 'surfaceVariant'
  | 'outline'
  | 'text'
  | 'textSecondary'
  | 'danger';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Each pair has a contrast of at least 4.5. */
  tones: Record<Tone, { text: string; fill: string }>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    primary: BRAND.primary,
    primaryFill: BRAND.primary,
    background: '#F8FAFC',
    surface: '#FFFFFF',
    surfaceVariant: BRAND.tint,
    outline: BRAND.outline,
    text: BRAND.text,
    textSecondary: BRAND.textSecondary,
    danger: '#B91C1C',
  },
  tones: {
    primary: { text: BRAND.primary, fill: '#E3F0F5' },
    neutral: { text: '#475569', fill: '#F1F5F9' },
    info: { text: '#1D4ED8', fill: '#DBEAFE' },
    violet: { text: '#6D28D9', fill: '#EDE9FE' },
    success: { text: '#047857', fill: '#D1FAE5' },
    warning: { text: '#92400E', fill: '#FEF3C7' },
    danger: { text: '#B91C1C', fill: '#FEE2E2' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    primary: '#5CB8D9',
    primaryFill: '#0E6B8C',
    background: '#0F0F1A',
    surface: '#1E1E2E',
    surfaceVariant: '#2A2A3C',
    outline: '#3A3A4C',
    text: '#E2E8F0',
    textSecondary: '#94A3B8',
    danger: '#FCA5A5',
  },
  tones: {
    primary: { text: '#7CCBE6', fill: '#16384A' },
    neutral: { text: '#94A3B8', fill: '#2A2A3C' },
    info: { text: '#93C5FD', fill: '#1E3A5F' },
    violet: { text: '#C4B5FD', fill: '#3B1F7E' },
    success: { text: '#6EE7B7', fill: '#064E3B' },
    warning: { text: '#FCD34D', fill: '#78350F' },
    danger: { text: '#FCA5A5', fill: '#7F1D1D' },
  },
};
