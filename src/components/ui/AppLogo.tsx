import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { ARTWORK_COLORS } from '@/theme';

export function AppLogo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Rect width={1024} height={1024} rx={240} fill={ARTWORK_COLORS.brand} />
      <Path
        fill={ARTWORK_COLORS.paper}
        d="M320 196H572V336A56 56 0 0 0 628 392H768V764A64 64 0 0 1 704 828H320A64 64 0 0 1 256 764V260A64 64 0 0 1 320 196Z"
      />
      <Path
        fill={ARTWORK_COLORS.brand}
        d="M422 474V682Q422 718 453 700L625 596Q654 578 625 560L453 456Q422 438 422 474Z"
      />
      <Path fill={ARTWORK_COLORS.yellow} d="M572 196L768 392H628A56 56 0 0 1 572 336Z" />
    </Svg>
  );
}
