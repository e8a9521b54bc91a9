import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { ARTWORK_COLORS, FONT_FAMILY, MEDIA_COLORS, useColors } from '@/theme';

const VIEW_BOX = { width: 300, height: 250 };
const NOTE_CARD_OUTLINE = 'M10 0H142L168 26V146A10 10 0 0 1 158 156H10A10 10 0 0 1 0 146V10A10 10 0 0 1 10 0Z';
const NOTE_ROWS = [
  { time: '0:48', lineWidth: 72 },
  { time: '4:12', lineWidth: 54 },
  { time: '9:30', lineWidth: 64 },
];

/** A taped photo print beside a card of timestamped notes. */
export function NotesIllustration({ width = VIEW_BOX.width }: { width?: number }): ReactElement {
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * VIEW_BOX.height) / VIEW_BOX.width}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
    >
      <PhotoPrint />
      <NoteCard />
    </Svg>
  );
}

function PhotoPrint(): ReactElement {
  const colors = useColors();
  return (
    <G transform="translate(8 32) rotate(-7)">
      <Rect x={1} y={4} width={164} height={136} rx={6} fill={colors.shadow} />
      <Rect width={164} height={136} rx={6} fill={MEDIA_COLORS.printBorder} />
      <Rect x={8} y={8} width={148} height={102} fill={ARTWORK_COLORS.teal} />
      <Path d="M104 8H156V60A52 52 0 0 1 104 8Z" fill={ARTWORK_COLORS.tealLight} />
      <Path d="M8 96Q45 82 82 94T156 90V110H8Z" fill={ARTWORK_COLORS.tealDark} />
      <Path
        d="M34 98V74M34 84L22 70M34 78L46 60M104 100V80M104 88L94 76M104 84L116 70"
        stroke={ARTWORK_COLORS.coral}
        strokeWidth={7}
        strokeLinecap="round"
      />
      <Path d="M56 42Q68 30 82 41L90 35V49L82 43Q68 54 56 42Z" fill={ARTWORK_COLORS.yellow} />
      <Circle cx={48} cy={32} r={2.5} fill={ARTWORK_COLORS.tealLight} />
      <Circle cx={42} cy={22} r={3.5} fill={ARTWORK_COLORS.tealLight} />
      <Rect x={40} y={-9} width={84} height={22} transform="rotate(-3)" fill={colors.tape} />
    </G>
  );
}

function NoteCard(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <G transform="translate(126 76) rotate(4)">
      <Path d={NOTE_CARD_OUTLINE} transform="translate(1 4)" fill={colors.shadow} />
      <Path d={NOTE_CARD_OUTLINE} fill={colors.surface} stroke={colors.outlineVariant} />
      <Path d="M142 0L168 26H150A8 8 0 0 1 142 18Z" fill={ARTWORK_COLORS.yellow} />
      <Rect x={11} y={25} width={100} height={11} rx={2} fill={colors.highlight} />
      <Text x={16} y={33} fontFamily={FONT_FAMILY.handwriting} fontSize={23} fill={colors.onSurface}>
        {t('illustrationTitle')}
      </Text>
      {NOTE_ROWS.map(({ time, lineWidth }, index) => (
        <G key={time} transform={`translate(16 ${50 + index * 33})`}>
          <Rect width={54} height={24} rx={8} fill={colors.primaryContainer} />
          <Path d="M9 8L16 12L9 16Z" fill={colors.primary} />
          <Text x={21} y={16.5} fontFamily={FONT_FAMILY.semibold} fontSize={12} fill={colors.primary}>
            {time}
          </Text>
          <Rect x={62} y={9} width={lineWidth} height={7} rx={3.5} fill={colors.surfaceVariant} />
        </G>
      ))}
    </G>
  );
}
