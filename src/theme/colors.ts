export const LIGHT_COLORS = {
  background: '#F1EADA',
  backgroundPattern: '#D8CDB3',
  surface: '#FFFCF4',
  surfaceVariant: '#E9E0CB',
  /** The selected segment of a control on `surfaceVariant`. */
  surfaceSelected: '#FFFCF4',
  outlineVariant: '#D9CEB5',
  onSurface: '#26221C',
  onSurfaceVariant: '#635B4D',
  inverseSurface: '#26221C',
  inverseOnSurface: '#F3ECDD',
  inversePrimary: '#F2936A',
  primary: '#AE431D',
  onPrimary: '#FFFAF0',
  primaryContainer: '#F8E0D2',
  highlight: '#FAE07A',
  success: '#276B45',
  successContainer: '#DCEBDA',
  warning: '#80520C',
  warningContainer: '#F7E6BC',
  error: '#A62B2B',
  errorContainer: '#F8DCD7',
  tape: '#8FCDB5B8',
  scrim: '#1A140C8C',
  shadow: '#4A381A1F',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#191714',
  backgroundPattern: '#2B2721',
  surface: '#26231E',
  surfaceVariant: '#332E27',
  surfaceSelected: '#4B443A',
  outlineVariant: '#3E382F',
  onSurface: '#F3ECDD',
  onSurfaceVariant: '#B6AC99',
  inverseSurface: '#F3ECDD',
  inverseOnSurface: '#26221C',
  inversePrimary: '#AE431D',
  primary: '#F2936A',
  onPrimary: '#2A1206',
  primaryContainer: '#46291B',
  highlight: '#6A5713',
  success: '#8AD0A3',
  successContainer: '#1F3628',
  warning: '#E9C070',
  warningContainer: '#3D3015',
  error: '#F4A09A',
  errorContainer: '#45211E',
  tape: '#5E9C86B8',
  scrim: '#000000A6',
  shadow: '#00000059',
};

/** Colours on top of video and photos, the same in both themes. */
export const MEDIA_COLORS = {
  background: '#14120F',
  overlay: '#14120FD9',
  foreground: '#FFFFFF',
  foregroundVariant: '#D6CEBF',
  track: '#FFFFFF59',
  printBorder: '#FFFFFF',
};

/** The palette of drawn artwork, the same in both themes. */
export const ARTWORK_COLORS = {
  brand: '#AE431D',
  paper: '#FFFAF0',
  yellow: '#F7D353',
  coral: '#F2936A',
  teal: '#12505E',
  tealLight: '#1E7078',
  tealDark: '#0B3640',
  violet: '#463A63',
  violetLight: '#CDBDF2',
  forest: '#2D3A33',
  mint: '#A9D9BF',
  brown: '#7A4A2B',
};
