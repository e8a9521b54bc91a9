import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/theme';

const BAR_COUNT = 11;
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
  const barHeights = Array.from({ length: BAR_COUNT }, (_, index) => {
    const envelope = Math.sin((Math.PI * (index + 1)) / (BAR_COUNT + 1));
    return 8 + 48 * envelope * (0.3 + 0.7 * Math.abs(Math.sin(seedNumber + index * 1.9)));
  });
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="xMidYMid slice">
      <Rect width={160} height={90} fill={palette.background} />
      {barHeights.map((height, index) => (
        <Rect
          key={index}
          x={32.5 + index * 9}
          y={43 - height / 2}
          width={5}
          height={height}
          rx={2.5}
          fill={palette.bar}
        />
      ))}
    </Svg>
  );
}
