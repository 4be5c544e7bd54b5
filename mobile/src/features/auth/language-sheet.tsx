import { LOCALES } from '@sonbit/contract/locale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/option-sheet';
import { useLocale } from '@/lib/i18n';
import { usePreferences } from '@/lib/preferences';
import { LANGUAGE_NAMES } from '@/locales';

const OPTIONS = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionSheet
      label={t('settings.language')}
      options={OPTIONS}
      value={useLocale()}
      onChange={(locale) => usePreferences.setState({ locale, isLocaleUnsaved: true })}
      onClose={onClose}
    />
  );
}
