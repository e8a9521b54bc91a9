import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCard } from '@/components/ui/ErrorCard';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useExportItem } from '@/hooks/useItemActions';
import { useItemScreen, useSelectedSummary } from '@/hooks/useItemScreen';
import { toFailure } from '@/lib/appError';
import { EXPORT_FORMATS, type ExportFormat } from '@/services/notes/export';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  md: 'reader-outline',
  txt: 'document-text-outline',
  srt: 'film-outline',
  vtt: 'globe-outline',
};

export function ExportButton(): ReactElement {
  const { t } = useTranslation('item');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label={t('export.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** Stays open under the system's share sheet: iOS cannot present one from a modal that is closing. */
function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation('item');
  const { summaries, summary } = useSelectedSummary();
  // The selected language has no summary while its translation is pending or after it failed.
  const exportItem = useExportItem(useItemScreen().item, summary ?? summaries?.at(-1) ?? null);

  const shareFormat = (format: ExportFormat): void => {
    if (!exportItem.isPending) exportItem.mutate(format, { onSuccess: onClose });
  };

  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      {exportItem.error && <ErrorCard failure={toFailure(exportItem.error)} />}
      <ListCard>
        {EXPORT_FORMATS.map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={t(`export.${format}.title`)}
            description={t(`export.${format}.description`)}
            onPress={() => shareFormat(format)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
