import type { Program } from '@sonbit/contract/training';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/button';
import { ListCard, ListRow } from '@/components/list-card';
import { Section } from '@/components/section';
import { showErrorToast, showToast } from '@/lib/toast';
import { CONTACT_ICONS, openContactLink } from './contact-actions';
import { findContactLinks } from './contact-links';

function CopyButton({ label, text }: { label: string; text: string }): ReactNode {
  const { t } = useTranslation();
  function copyText(): void {
    setStringAsync(text).then(() => showToast(t('training.venue.copied')), showErrorToast);
  }
  return <IconButton icon={Copy} label={label} color="primary" isPlain onPress={copyText} />;
}

export function VenueSection({
  program,
}: {
  program: Pick<Program, 'venueName' | 'venueAddress' | 'contact'>;
}): ReactNode {
  const { t } = useTranslation();
  const { venueName, venueAddress, contact } = program;
  const links = findContactLinks(contact);
  const isSingleLink = links[0]?.text === contact;
  return (
    <Section title={t('training.venue.title')}>
      <ListCard>
        <ListRow
          icon={MapPin}
          title={venueName}
          caption={venueAddress}
          action={<CopyButton label={t('training.venue.copyAddress')} text={venueAddress || venueName} />}
        />
        {contact && !isSingleLink ? (
          <ListRow
            icon={MessageCircle}
            tone="teal"
            title={t('training.venue.contact')}
            caption={contact}
            action={<CopyButton label={t('training.venue.copyContact')} text={contact} />}
          />
        ) : null}
        {links.map((link) => (
          <ListRow
            key={link.text}
            icon={CONTACT_ICONS[link.type]}
            tone="teal"
            title={t(`training.venue.actions.${link.type}`)}
            caption={link.text}
            action={<CopyButton label={t('training.venue.copyContact')} text={link.text} />}
            onPress={() => openContactLink(link)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
