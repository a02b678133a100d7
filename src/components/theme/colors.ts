export const LIGHT_COLORS = {
  background: '#F2F5F7',
  surface: '#FFFFFF',
  /** Behind segmented controls and the keypad. */
  track: '#E0E7EB',
  /** A selected segment or a key on `track`. */
  raised: '#FFFFFF',
  scrim: '#0B141999',
  border: '#CBD5DB',
  inputBorder: '#74868F',
  text: '#0F1E26',
  textSecondary: '#43545E',
  primary: '#08566F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFEFF5',
  error: '#A81E16',
  errorContainer: '#FDE7E5',
  warning: '#6B4200',
  warningContainer: '#FFF1D1',
  success: '#115C30',
  successContainer: '#DDF3E4',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B1419',
  surface: '#16232B',
  track: '#1F303A',
  raised: '#30434E',
  scrim: '#000000B3',
  border: '#30434E',
  inputBorder: '#74868F',
  text: '#EDF3F6',
  textSecondary: '#A9B9C2',
  primary: '#6FCBE8',
  onPrimary: '#0B1419',
  primaryContainer: '#123544',
  error: '#FF9C92',
  errorContainer: '#3D1512',
  warning: '#FFD48A',
  warningContainer: '#3A2A08',
  success: '#8FDFAC',
  successContainer: '#10331F',
};

export const TONES = {
  neutral: { foreground: 'textSecondary', background: 'track' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** For the logo and the signature, which are shown as they print. */
export const PAPER_COLORS = { paper: LIGHT_COLORS.surface, ink: LIGHT_COLORS.text };

export const SELECTED_PANEL_COLORS = { fill: '#FFC933', label: LIGHT_COLORS.text };
