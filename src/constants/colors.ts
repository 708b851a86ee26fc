/** Colours that are the same in the light and dark schemes. */
const fixedColors = {
  onHeader: '#FFFFFF',
  onHeaderSecondary: '#E6F5FA',
  destructive: '#B3261E',
  onDestructive: '#FFFFFF',
  plaqueFaceStart: '#4A3622',
  plaqueFaceEnd: '#2B1E12',
  plaqueLetters: '#EBCF96',
  plaqueRimStart: '#E9CD92',
  plaqueRimEnd: '#87602C',
  signatureStroke: '#14213D',
  signatureBackground: '#FFFFFF',
  signatureGuide: '#7A8B95',
  signatureLabel: '#52636E',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F6F7',
  surface: '#FFFFFF',
  text: '#11202A',
  textSecondary: '#52636E',
  divider: '#DDE5E9',
  outline: '#7A8B95',
  primary: '#0A6E8F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E2F1F6',
  success: '#1E6B45',
  successContainer: '#E3F3EA',
  warning: '#8A5200',
  warningContainer: '#FCF0DB',
  error: '#B3261E',
  errorContainer: '#FBE9E7',
  headerStart: '#073F54',
  headerEnd: '#0A7699',
  illustrationBackground: '#E3F3EA',
  inverseSurface: '#1C2B33',
  onInverseSurface: '#FFFFFF',
  inversePrimary: '#8FD6EE',
  backdrop: 'rgba(6, 20, 27, 0.55)',
  shadow: 'rgba(17, 32, 42, 0.08)',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0C1418',
  surface: '#17242C',
  text: '#ECF1F3',
  textSecondary: '#A3B3BC',
  divider: '#293A44',
  outline: '#728590',
  primary: '#6CC6E4',
  onPrimary: '#06232E',
  primaryContainer: '#123542',
  success: '#7FD3A4',
  successContainer: '#15352A',
  warning: '#F0BE6A',
  warningContainer: '#3A2C12',
  error: '#FFB4AB',
  errorContainer: '#43201C',
  headerStart: '#04202B',
  headerEnd: '#0A4F68',
  illustrationBackground: '#BFDCCB',
  inverseSurface: '#DDE5E9',
  onInverseSurface: '#11202A',
  inversePrimary: '#075A76',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** The colour pairs of badges and notices. */
export const TONES: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'text', background: 'divider' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
};
