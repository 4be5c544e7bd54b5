import type { Certificate } from '@sonbit/contract/certificates';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/list-card';
import { QueryFallback, type QueryResult } from '@/components/query-state';
import { Section } from '@/components/section';
import { CertificateRow } from './certificate-links';

const MAX_ROW_COUNT = 3;

/** The latest certificates. An account that has none gets no section. */
export function CertificatesSection({ query }: { query: QueryResult<Certificate[]> }): ReactNode {
  const { t } = useTranslation();
  const certificates = query.data;
  if (certificates?.length === 0) return null;
  const seeAllAction = { label: t('common.seeAll'), onPress: () => router.navigate('/certificates') };
  return (
    <Section
      title={t('certificates.listTitle')}
      action={certificates && certificates.length > MAX_ROW_COUNT ? seeAllAction : undefined}
    >
      {certificates ? (
        <ListCard>
          {certificates.slice(0, MAX_ROW_COUNT).map((certificate) => (
            <CertificateRow key={certificate.id} certificate={certificate} />
          ))}
        </ListCard>
      ) : (
        <QueryFallback query={query} skeleton={['rows']} />
      )}
    </Section>
  );
}
