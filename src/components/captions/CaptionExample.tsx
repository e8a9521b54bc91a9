import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { CaptionSource } from '@/services/captions/captionState';
import { ARTWORK_COLORS, MEDIA_COLORS, RADIUS, SPACING } from '@/theme';

import { CaptionText } from './CaptionText';

const { brand, coral, mint, paper, teal, tealDark, tealLight, violet, violetLight, yellow } = ARTWORK_COLORS;
const SCENE_WIDTH = 350;
const SCENE_HEIGHT = 300;
const CHART_BAR_HEIGHTS = [24, 38, 31, 52, 68];
const WAVE_BAR_HEIGHTS = [10, 26, 48, 30, 66, 40, 54, 22, 12];

/** A drawn scene with a caption over it, which shows what `source` does. */
export function CaptionExample({ source }: { source: CaptionSource }): ReactElement {
  const { t } = useTranslation('captions');
  return (
    <View
      accessible
      role="img"
      aria-label={t('example.label')}
      style={[styles.scene, { backgroundColor: source === 'apps' ? teal : violet }]}
    >
      <View style={styles.artwork}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}>
          {source === 'apps' ? <PresentationScene /> : <ConversationScene />}
        </Svg>
      </View>
      <View style={styles.spacer} />
      <View style={styles.bubble}>
        {source === 'apps' && <View style={styles.handle} />}
        <CaptionText original={t(`example.${source}.original`)} translation={t(`example.${source}.translation`)} />
      </View>
    </View>
  );
}

function Speaker({ shirtColor }: { shirtColor: string }): ReactElement {
  return (
    <G>
      <Path d="M22 300V168c0-30 26-46 60-46s60 16 60 46v132z" fill={shirtColor} />
      <Circle cx={82} cy={42} r={13} fill={tealDark} />
      <Circle cx={82} cy={76} r={31} fill={tealDark} />
      <Path d="M72 104h20v20c-4 9-16 9-20 0z" fill={coral} />
      <Path d="M57 82c14-2 28-9 34-19 4 9 9 15 16 19 0 18-10 31-25 31S57 100 57 82z" fill={coral} />
      <Circle cx={74} cy={88} r={2.2} fill={tealDark} />
      <Circle cx={94} cy={88} r={2.2} fill={tealDark} />
      <Path d="M78 98h12c0 8-12 8-12 0z" fill={brand} />
    </G>
  );
}

function PresentationScene(): ReactElement {
  return (
    <G>
      <Circle cx={70} cy={110} r={104} fill={tealLight} />
      <Rect x={164} y={24} width={166} height={110} rx={10} fill={paper} />
      <Rect x={178} y={37} width={58} height={7} rx={3.5} fill={teal} />
      <Rect x={178} y={50} width={36} height={5} rx={2.5} fill={mint} />
      {CHART_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={178 + index * 29}
          y={121 - height}
          width={21}
          height={height}
          rx={4}
          fill={index === CHART_BAR_HEIGHTS.length - 1 ? brand : mint}
        />
      ))}
      <Speaker shirtColor={yellow} />
    </G>
  );
}

function ConversationScene(): ReactElement {
  return (
    <G>
      <Circle cx={70} cy={110} r={104} fill={violetLight} opacity={0.3} />
      {WAVE_BAR_HEIGHTS.map((height, index) => (
        <Rect key={index} x={142 + index * 12} y={84 - height / 2} width={6} height={height} rx={3} fill={yellow} />
      ))}
      <Circle cx={294} cy={84} r={34} fill={paper} />
      <Rect x={286} y={64} width={16} height={27} rx={8} fill={brand} />
      <Path d="M280 83a14 14 0 0 0 28 0M294 97v7" stroke={brand} strokeWidth={3} strokeLinecap="round" fill="none" />
      <Speaker shirtColor={mint} />
    </G>
  );
}

const styles = StyleSheet.create({
  scene: { borderRadius: RADIUS.card, overflow: 'hidden' },
  artwork: { position: 'absolute', width: '100%', aspectRatio: SCENE_WIDTH / SCENE_HEIGHT },
  /** Keeps the bubble below the speaker's face at any width and text size. */
  spacer: { width: '100%', aspectRatio: SCENE_WIDTH / 132 },
  bubble: {
    margin: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: MEDIA_COLORS.background,
  },
  handle: {
    alignSelf: 'center',
    width: 32,
    height: 4,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: MEDIA_COLORS.track,
  },
});
