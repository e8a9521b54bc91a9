import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LanguagePickerSheet } from '@/components/ui/LanguagePickerSheet';
import { getLanguageName } from '@/types/language';

interface LanguageButtonProps {
  title: string;
  lang: string;
  savedLangs?: string[];
  onSelect(lang: string): void;
}

export function LanguageButton({ title, lang, savedLangs, onSelect }: LanguageButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const languageName = getLanguageName(lang);
  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="language-outline"
        trailingIcon="chevron-down"
        label={languageName}
        aria-label={`${title}: ${languageName}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <LanguagePickerSheet
          title={title}
          selectedLang={lang}
          savedLangs={savedLangs}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
