import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ItemCaption } from '@/components/library/ItemCaption';
import { QualityHint } from '@/components/models/QualityHint';
import { BaseText } from '@/components/ui/BaseText';
import { LanguagePickerSheet } from '@/components/ui/LanguagePickerSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { ThumbnailFrame } from '@/components/ui/ThumbnailFrame';
import { getHostName } from '@/lib/findUrl';
import type { ImportPreview } from '@/services/library/importer';
import { SPACING } from '@/theme';
import { getLanguageName } from '@/types/language';

import { ChargeSummary } from './ChargeSummary';

const THUMBNAIL_WIDTH = 92;

interface PreviewCardProps {
  preview: ImportPreview;
  requestedLang: string | null;
  onChangeLang(lang: string | null): void;
}

export function PreviewCard({ preview, requestedLang, onChangeLang }: PreviewCardProps): ReactElement {
  const { t } = useTranslation('import');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { title, durationSec, thumbnailUri } = preview;
  return (
    <>
      <ListCard>
        <View style={styles.media}>
          <ThumbnailFrame uri={thumbnailUri} seed={title} durationSec={durationSec} width={THUMBNAIL_WIDTH} />
          <View style={styles.texts}>
            <BaseText variant="bodyStrong" numberOfLines={3}>
              {title}
            </BaseText>
            <ItemCaption
              sourceType={preview.sourceType}
              detail={preview.sourceType === 'link' ? getHostName(preview.url) : undefined}
            />
          </View>
        </View>
        <ListRow
          title={t('language.title')}
          value={requestedLang === null ? t('language.automatic') : getLanguageName(requestedLang)}
          onPress={() => setIsPickerOpen(true)}
        />
        <ChargeSummary preview={preview} />
      </ListCard>
      <QualityHint lang={requestedLang} />
      {isPickerOpen && (
        <LanguagePickerSheet
          title={t('language.title')}
          selectedLang={requestedLang}
          onSelect={onChangeLang}
          onSelectAutomatic={() => onChangeLang(null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function PreviewSkeleton({ label }: { label: string }): ReactElement {
  return (
    <ListCard>
      <View style={styles.media}>
        <Skeleton width={THUMBNAIL_WIDTH} height={69} />
        <View style={[styles.texts, styles.skeletonTexts]}>
          <BaseText role="status" variant="bodyStrong" color="onSurfaceVariant">
            {label}
          </BaseText>
          <Skeleton width="60%" />
        </View>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  media: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { gap: SPACING.sm },
});
