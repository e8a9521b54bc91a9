import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { RADIUS } from './metrics';
import { FONT_FAMILY } from './typography';

export type AppTheme = MD3Theme & { colors: Colors };

function createTheme(baseTheme: MD3Theme, colors: Colors): AppTheme {
  return {
    ...baseTheme,
    roundness: RADIUS.control,
    colors: { ...baseTheme.colors, ...colors },
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILY.regular, letterSpacing: 0 } }),
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_COLORS);

export function useColors(): Colors {
  return useTheme<AppTheme>().colors;
}

export function useIsDarkTheme(): boolean {
  return useTheme().dark;
}
