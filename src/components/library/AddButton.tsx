import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { FloatingButton } from '@/components/ui/FloatingButton';
import { useImportActions } from '@/hooks/useImportSource';
import { useIsPro } from '@/hooks/useIsPro';
import { useSnackbarStore } from '@/hooks/useSnackbar';
import { CONTROL_HEIGHT } from '@/theme';

/** A snackbar lies over the ad banner. Pro has no banner, so the button moves up by its height while one shows. */
export function AddButton(): ReactElement {
  const { t } = useTranslation('library');
  const { openImport } = useImportActions();
  const isPro = useIsPro();
  const hasSnackbar = useStore(useSnackbarStore(), (state) => state.message !== null);
  const bottomOffset = isPro && hasSnackbar ? CONTROL_HEIGHT : 0;
  return <FloatingButton icon="add" label={t('add')} bottomOffset={bottomOffset} onPress={() => openImport(null)} />;
}
