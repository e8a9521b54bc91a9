import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { useColors } from '@/theme';

const DOT_GRID_SIZE = 18;

interface ScreenProps {
  children: ReactNode;
  /** A tab screen passes `['top']`, because the tab bar covers the bottom inset. */
  edges?: Edge[];
}

/** Dotted paper that keeps its content inside the safe area. */
export function Screen({ children, edges = ['top', 'bottom'] }: ScreenProps): ReactElement {
  const colors = useColors();
  const patternId = useId();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={DOT_GRID_SIZE} height={DOT_GRID_SIZE} patternUnits="userSpaceOnUse">
            <Circle cx={DOT_GRID_SIZE / 2} cy={DOT_GRID_SIZE / 2} r={1} fill={colors.backgroundPattern} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      <SafeAreaView edges={[...edges, 'left', 'right']} style={styles.fill}>
        {children}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
