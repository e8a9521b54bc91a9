import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { ARTWORK_COLORS, useColors } from '@/theme';

/** An open envelope that holds a page with a folded corner. */
export function EnvelopeIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={176} height={148} viewBox="0 0 176 148">
      <G transform="rotate(-4 88 80)">
        <Path d="M22 62L88 22L154 62V120H22Z" fill={ARTWORK_COLORS.brand} />
        <Path d="M48 20H110L134 44V116H42V26Q42 20 48 20Z" fill={ARTWORK_COLORS.paper} stroke={colors.outlineVariant} />
        <Path d="M110 20L134 44H116Q110 44 110 38Z" fill={ARTWORK_COLORS.yellow} />
        <Rect x={54} y={36} width={42} height={6} rx={3} fill={ARTWORK_COLORS.mint} />
        <Rect x={54} y={54} width={68} height={18} rx={7} fill={ARTWORK_COLORS.brand} />
        <Circle cx={65} cy={63} r={3} fill={ARTWORK_COLORS.paper} />
        <Rect x={73} y={61} width={40} height={4} rx={2} fill={ARTWORK_COLORS.paper} />
        <Path d="M22 62L88 104L154 62V128Q154 138 144 138H32Q22 138 22 128Z" fill={ARTWORK_COLORS.coral} />
        <Path d="M26 134L74 95M150 134L102 95" stroke={ARTWORK_COLORS.brand} strokeWidth={1.5} strokeLinecap="round" />
      </G>
    </Svg>
  );
}
