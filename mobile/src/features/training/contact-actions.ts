import { t } from 'i18next';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';
import type { IconComponent } from '@/components/icon';
import { showToast } from '@/lib/toast';
import type { ContactLink } from './contact-links';

export const CONTACT_ICONS: Record<ContactLink['type'], IconComponent> = {
  email: Mail,
  phone: Phone,
  web: Globe,
};

export function openContactLink({ url }: ContactLink): void {
  Linking.openURL(url).catch(() => showToast(t('training.venue.noApp'), 'danger'));
}
