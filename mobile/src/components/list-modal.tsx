import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { IconButton } from './button';
import { HeaderBar } from './header';
import { Screen } from './screen';
import { Text } from './text';

interface ListModalProps {
  title: string;
  footer?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** A screen with the `list` layout that covers the current one without unmounting it. */
export function ListModal({ title, footer, onClose, children }: ListModalProps): ReactNode {
  const { t } = useTranslation();
  const header = (
    <HeaderBar>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      <Text role="heading" variant="section">
        {title}
      </Text>
    </HeaderBar>
  );
  return (
    <Modal aria-label={title} supportedOrientations={['portrait', 'landscape']} onRequestClose={onClose}>
      <Screen layout="list" header={header} footer={footer}>
        {children}
      </Screen>
    </Modal>
  );
}
