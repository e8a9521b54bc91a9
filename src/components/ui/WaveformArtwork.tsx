import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/theme';

const BAR_COUNT = 11;
const BAR_WIDTH = 5;
const PALETTES = [
  { background: ARTWORK_COLORS.violet, bar: ARTWORK_COLORS.violetLight },
  { background: ARTWORK_COLORS.teal, bar: ARTWORK_COLORS.yellow },
  { background: ARTWORK_COLORS.forest, bar: ARTWORK_COLORS.mint },
  { background: ARTWORK_COLORS.brown, bar: ARTWORK_COLORS.paper },
] as const;

/** Stands in for a missing thumbnail and fills its parent. The same `seed` always draws the same picture. */
export function WaveformArtwork({ seed }: { seed: string }): ReactElement {
  const seedNumber = [...seed].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const palette = PALETTES[seedNumber % PALETTES.length] ?? PALETTES[0];
  // One path draws every bar, because each SVG element is a native view in each row of a list.
  const barCommands = Array.from({ length: BAR_COUNT }, (_, index) => {
    const envelope = Math.sin((Math.PI * (index + 1)) / (BAR_COUNT + 1));
    const length = 3 + 48 * envelope * (0.3 + 0.7 * Math.abs(Math.sin(seedNumber + index * 1.9)));
    return `M${35 + index * 9} ${43 - length / 2}v${length}`;
  });
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={90} fill={palette.background} />
      <Path d={barCommands.join('')} stroke={palette.bar} strokeWidth={BAR_WIDTH} strokeLinecap="round" />
    </Svg>
  );
}
