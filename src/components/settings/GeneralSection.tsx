import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StorageRow } from '@/components/storage/StorageRow';
import { LanguagePickerSheet } from '@/components/ui/LanguagePickerSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { OptionRow } from '@/components/ui/OptionRow';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Sheet } from '@/components/ui/Sheet';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { LANGUAGE_NAMES, UI_LANGUAGE_CODES, type UiLanguageCode } from '@/types/language';

export function GeneralSection(): ReactElement {
  const { t } = useTranslation('settings');
  const { defaultLang, uiLang } = useSettings();
  const updateSettings = useUpdateSettings();
  const [openPicker, setOpenPicker] = useState<'defaultLang' | 'uiLang' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const getUiLanguageName = (lang: UiLanguageCode | null): string =>
    lang === null ? t('general.phoneLanguage') : LANGUAGE_NAMES[lang];

  return (
    <>
      <SectionHeading>{t('general.title')}</SectionHeading>
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('general.summaryLanguage')}
          value={LANGUAGE_NAMES[defaultLang]}
          onPress={() => setOpenPicker('defaultLang')}
        />
        <ListRow
          icon="language-outline"
          title={t('general.appLanguage')}
          value={getUiLanguageName(uiLang)}
          onPress={() => setOpenPicker('uiLang')}
        />
        <StorageRow />
      </ListCard>
      {openPicker === 'defaultLang' && (
        <LanguagePickerSheet
          title={t('general.summaryLanguage')}
          selectedLang={defaultLang}
          onSelect={(lang) => updateSettings({ defaultLang: lang })}
          onClose={closePicker}
        />
      )}
      {openPicker === 'uiLang' && (
        <Sheet title={t('general.appLanguage')} onClose={closePicker}>
          <ListCard>
            {[null, ...UI_LANGUAGE_CODES].map((lang) => (
              <OptionRow
                key={lang ?? 'phone'}
                title={getUiLanguageName(lang)}
                isSelected={lang === uiLang}
                onSelect={() => {
                  updateSettings({ uiLang: lang });
                  closePicker();
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
