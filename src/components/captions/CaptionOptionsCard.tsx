import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LanguagePickerSheet } from '@/components/ui/LanguagePickerSheet';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { StatusChip } from '@/components/ui/StatusChip';
import { useCaptionTrial } from '@/hooks/useCaptions';
import { useSettings } from '@/hooks/useSettings';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { formatTimestamp } from '@/lib/time';
import { SPACING } from '@/theme';
import { LANGUAGE_NAMES } from '@/types/language';

export function CaptionOptionsCard(): ReactElement {
  const { t } = useTranslation('captions');
  const { captionLang } = useSettings();
  const updateSettings = useUpdateSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="language-outline"
          title={t('targetLanguage')}
          value={LANGUAGE_NAMES[captionLang]}
          onPress={() => setIsPickerOpen(true)}
        />
        <TrialRow />
      </ListCard>
      {isPickerOpen && (
        <LanguagePickerSheet
          title={t('targetLanguage')}
          selectedLang={captionLang}
          onSelect={(lang) => updateSettings({ captionLang: lang })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function TrialRow(): ReactElement {
  const { t } = useTranslation('captions');
  const { secondsLeft, secondsLimit } = useCaptionTrial((trial) => trial);
  if (secondsLeft === null) {
    return (
      <ListRow icon="time-outline" title={t('trial.proTitle')}>
        <StatusChip tone="success" icon="infinite" label={t('trial.unlimited')} />
      </ListRow>
    );
  }
  const timeLeft = t('trial.timeLeft', {
    left: formatTimestamp(secondsLeft * 1000),
    limit: formatTimestamp(secondsLimit * 1000),
  });
  return (
    <View>
      <ListRow icon="time-outline" title={t('trial.title')} value={timeLeft} />
      <ProgressBar fraction={secondsLeft / secondsLimit} label={timeLeft} style={styles.meter} />
    </View>
  );
}

const styles = StyleSheet.create({ meter: { marginBottom: SPACING.md } });
