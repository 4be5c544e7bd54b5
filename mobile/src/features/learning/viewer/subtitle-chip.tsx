import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/chip';
import { OptionSheet } from '@/components/option-sheet';
import { useDisclosure } from '@/lib/use-disclosure';
import { LANGUAGE_NAMES } from '@/locales';
import { useIsNarrow } from '@/theme/use-is-narrow';
import type { Subtitles } from './use-subtitles';

export function SubtitleChip({ tracks, shownLanguage, selectLanguage }: Subtitles): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const hasIcon = !useIsNarrow() || shownLanguage === null;
  const label = shownLanguage ? LANGUAGE_NAMES[shownLanguage] : t('files.subtitlesOff');
  const options = [
    ...tracks.map(({ language }) => ({ value: language, label: LANGUAGE_NAMES[language] })),
    { value: null, label: t('files.subtitlesOff') },
  ];
  return (
    <>
      <Chip
        icon={hasIcon ? Captions : undefined}
        label={label}
        accessibleName={`${t('files.subtitles')}: ${label}`}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <OptionSheet
          label={t('files.subtitles')}
          options={options}
          value={shownLanguage}
          onChange={selectLanguage}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
