export interface Colors {
  backgroundGradient: readonly [string, string];
  /** Sheets and bars. */
  surface: string;
  card: string;
  border: string;
  /** Frames an input or a page, which can have the colour of what is behind it. */
  outline: string;
  text: string;
  textSecondary: string;
  /** Icons, links and selection. */
  accent: string;
  /** The fill behind an accent icon or a selected item. */
  accentTint: string;
  button: string;
  onButton: string;
  danger: string;
  success: string;
  warning: string;
  /** Dims the screen behind a sheet. */
  scrim: string;
}

export type ColorName = Exclude<keyof Colors, 'backgroundGradient'>;

export const DARK_COLORS: Colors = {
  backgroundGradient: ['#05060f', '#0d1020'],
  surface: '#111827',
  card: '#1f2937',
  border: '#374151',
  outline: '#4b5563',
  text: '#f9fafb',
  textSecondary: '#9ca3af',
  accent: '#60a5fa',
  accentTint: 'rgba(96, 165, 250, 0.12)',
  button: '#2563eb',
  onButton: '#ffffff',
  danger: '#f87171',
  success: '#34d399',
  warning: '#fbbf24',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const LIGHT_COLORS: Colors = {
  backgroundGradient: ['#f3f4f6', '#f3f4f6'],
  surface: '#ffffff',
  card: '#ffffff',
  border: '#e5e7eb',
  outline: '#c3c9d2',
  text: '#1f2937',
  textSecondary: '#4b5563',
  accent: '#2563eb',
  accentTint: '#edf3fe',
  button: '#2563eb',
  onButton: '#ffffff',
  danger: '#b91c1c',
  success: '#047857',
  warning: '#b45309',
  scrim: 'rgba(17, 24, 39, 0.4)',
};

/** A PDF page is white in both themes. */
export const PAPER_COLOR = '#ffffff';

export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const RADIUS = { small: 8, card: 14, sheet: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const ROW_HEIGHT = 52;
/** Forms and sheets stay this narrow on a tablet. */
export const MAX_CONTENT_WIDTH = 680;
/** The limit for content in several columns. */
export const MAX_WIDE_CONTENT_WIDTH = 1200;
export const CENTERED_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 23 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  /** Under the icons of bars. */
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 15 },
} as const;
