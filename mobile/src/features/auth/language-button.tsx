import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { Chip } from '@/components/chip';
import { Row } from '@/components/layout';
import { useLocale } from '@/lib/i18n';
import { useDisclosure } from '@/lib/use-disclosure';
import { LANGUAGE_NAMES } from '@/locales';
import { LanguageSheet } from './language-sheet';

export function LanguageButton(): ReactNode {
  const sheet = useDisclosure();
  return (
    <Row justify="flex-end">
      <Chip icon={Globe} label={LANGUAGE_NAMES[useLocale()]} onPress={sheet.open} />
      {sheet.isOpen && <LanguageSheet onClose={sheet.close} />}
    </Row>
  );
}
