import { type Mission, recordsApi } from '@sonbit/contract/records';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { MutationSheet } from '@/components/mutation-sheet';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useApiList } from '@/lib/api/use-api-query';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { RecordList } from './record-list';

function MissionCard({ mission, onMarkDone }: { mission: Mission; onMarkDone(): void }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const date = formatDate(mission.due);
  const isOpen = mission.status === 'open';
  const isOverdue = isOpen && mission.due < getServiceToday();
  return (
    <Card>
      <Row>
        {isOpen ? (
          <IconTile icon={Target} tone={isOverdue ? 'danger' : 'primary'} />
        ) : (
          <IconTile icon={Check} tone="success" />
        )}
        <Column gap="none" isFlexible>
          <Text variant="strong">{mission.title}</Text>
          <Row gap="sm" isWrapping>
            <Text variant="caption">{isOpen ? t('records.missions.due', { date }) : date}</Text>
            {isOverdue && <Pill tone="danger" label={t('records.missions.overdue')} />}
          </Row>
        </Column>
      </Row>
      {isOpen && (
        <Button
          variant="secondary"
          icon={Check}
          label={t('records.missions.markDone')}
          onPress={onMarkDone}
        />
      )}
    </Card>
  );
}

function MarkDoneSheet({ mission, onClose }: { mission: Mission; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MutationSheet
      icon={Check}
      tone="primary"
      isIrreversible
      title={t('records.missions.confirmTitle')}
      message={t('records.missions.confirmMessage', { title: mission.title })}
      confirmLabel={t('records.missions.markDone')}
      successMessage={t('records.missions.markedDone')}
      endpoint={recordsApi.markMissionDone}
      input={{ params: { id: mission.id } }}
      invalidates={[recordsApi.listMissions]}
      onClose={onClose}
    />
  );
}

export function MissionList(): ReactNode {
  const { t } = useTranslation();
  const missionsQuery = useApiList(recordsApi.listMissions, { query: {} });
  const [missionToConfirm, setMissionToConfirm] = useState<Mission | null>(null);
  return (
    <>
      <RecordList
        query={missionsQuery}
        variant="cards"
        getGroupTitle={({ status }) => (status === 'done' ? t('records.missions.done') : '')}
        renderItem={(mission) => (
          <MissionCard mission={mission} onMarkDone={() => setMissionToConfirm(mission)} />
        )}
        empty={{ icon: Target, title: t('records.missions.empty') }}
      />
      {missionToConfirm && (
        <MarkDoneSheet mission={missionToConfirm} onClose={() => setMissionToConfirm(null)} />
      )}
    </>
  );
}
