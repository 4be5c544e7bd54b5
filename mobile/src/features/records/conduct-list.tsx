import { type ConductRecord, recordsApi } from '@sonbit/contract/records';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components/pill';
import { useApiList } from '@/lib/api/use-api-query';
import { DatedCard } from './dated-card';
import { RecordList } from './record-list';

const KIND_STYLES = {
  praise: { icon: ThumbsUp, tone: 'success' },
  violation: { icon: TriangleAlert, tone: 'danger' },
} as const;

export function ConductList(): ReactNode {
  const { t } = useTranslation();
  const conductRecordsQuery = useApiList(recordsApi.listConductRecords, { query: {} });

  function renderRecord({ kind, note, date }: ConductRecord): ReactNode {
    const kindPill = <Pill {...KIND_STYLES[kind]} label={t(`records.conduct.${kind}`)} />;
    return <DatedCard leading={kindPill} date={date} text={note} />;
  }

  return (
    <RecordList
      query={conductRecordsQuery}
      variant="cards"
      renderItem={renderRecord}
      empty={{ icon: ThumbsUp, title: t('records.conduct.empty') }}
    />
  );
}
