import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { foldQuery, foldText } from '@/lib/searchText';
import { LANGUAGE_CODES, LANGUAGE_NAMES, type LanguageCode } from '@/types/language';

import { EmptyState } from './EmptyState';
import { ListCard } from './ListCard';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { StatusChip } from './StatusChip';

interface LanguagePickerSheetProps {
  title: string;
  selectedLang: string | null;
  /** These languages are listed first and marked as saved. */
  savedLangs?: readonly string[];
  onSelect(lang: LanguageCode): void;
  /** Adds "Detect automatically" as the first option. It is selected while `selectedLang` is null. */
  onSelectAutomatic?(): void;
  onClose(): void;
}

/** A searchable list of the 26 languages. It closes after a selection. */
export function LanguagePickerSheet({
  title,
  selectedLang,
  savedLangs = [],
  onSelect,
  onSelectAutomatic,
  onClose,
}: LanguagePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const foldedQuery = foldQuery(query);
  const getLocalName = (lang: LanguageCode): string => t(`languages.${lang}`);
  const isListedFirst = (lang: LanguageCode): boolean => lang === selectedLang || savedLangs.includes(lang);
  const matchingLangs = LANGUAGE_CODES.filter((lang) =>
    foldText(`${LANGUAGE_NAMES[lang]} ${getLocalName(lang)}`).includes(foldedQuery),
  );
  const sortedLangs = [...matchingLangs.filter(isListedFirst), ...matchingLangs.filter((lang) => !isListedFirst(lang))];

  return (
    <Sheet
      title={title}
      onClose={onClose}
      isFullHeight
      header={<SearchField label={t('languagePicker.search')} value={query} onChangeText={setQuery} />}
    >
      {sortedLangs.length === 0 ? (
        <EmptyState
          icon="language-outline"
          title={t('languagePicker.noMatchTitle')}
          message={t('languagePicker.noMatchMessage')}
        />
      ) : (
        <ListCard>
          {onSelectAutomatic && foldedQuery === '' && (
            <OptionRow
              title={t('languagePicker.automatic')}
              isSelected={selectedLang === null}
              onSelect={() => {
                onSelectAutomatic();
                onClose();
              }}
            />
          )}
          {sortedLangs.map((lang) => (
            <OptionRow
              key={lang}
              title={LANGUAGE_NAMES[lang]}
              description={getLocalName(lang) === LANGUAGE_NAMES[lang] ? undefined : getLocalName(lang)}
              isSelected={lang === selectedLang}
              onSelect={() => {
                onSelect(lang);
                onClose();
              }}
            >
              {savedLangs.includes(lang) && <StatusChip label={t('languagePicker.saved')} tone="success" />}
            </OptionRow>
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
