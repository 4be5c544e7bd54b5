import { getServiceDate, SERVICE_TIME_ZONE } from '@sonbit/contract/dates';
import { type LeaveRequest, leaveApi } from '@sonbit/contract/leave';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/button';
import { Card } from '@/components/card';
import { DetailHeader } from '@/components/header';
import { IconTile } from '@/components/icon';
import { LabeledText } from '@/components/labeled-text';
import { Column, Divider, Row } from '@/components/layout';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { TimeZoneNote } from '@/components/time-zone-note';
import { useApiQuery } from '@/lib/api/use-api-query';
import { joinCaption, useFormatter } from '@/lib/format';
import { useDisclosure } from '@/lib/use-disclosure';
import { useIsNarrow } from '@/theme/use-is-narrow';
import { CancelRequestSheet } from './cancel-request-sheet';
import { useLeaveRequestLabels } from './leave-request-row';
import { LEAVE_STATUS_TONES, LeaveStatusPill } from './leave-status';

function RequestDetails({ request }: { request: LeaveRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateWithWeekday, formatTime } = useFormatter();
  const isNarrow = useIsNarrow();
  const { title, caption } = useLeaveRequestLabels(request);
  const { status, daysByYear, workingDates, reason, decisionReason, createdAt } = request;
  const requestDate = getServiceDate(new Date(createdAt));
  const yearShares = Object.entries(daysByYear).map(([year, count]) =>
    t('leave.detail.daysInYear', { year, count }),
  );
  return (
    <Card variant="feature">
      <Row>
        {!isNarrow && <IconTile icon={CalendarDays} tone={LEAVE_STATUS_TONES[status]} size={48} />}
        <Column gap="none" isFlexible>
          <Text variant="section">{title}</Text>
          <Text color="muted">{caption}</Text>
        </Column>
      </Row>
      <Divider />
      {decisionReason ? (
        <LabeledText
          label={t('leave.detail.decisionReason')}
          text={decisionReason}
          labelTone={LEAVE_STATUS_TONES[status]}
        />
      ) : null}
      {workingDates && (
        <LabeledText
          label={t('leave.rosteredDays')}
          text={joinCaption(...workingDates.map(formatDateWithWeekday))}
        />
      )}
      {yearShares.length > 1 && (
        <LabeledText label={t('leave.workingDays')} text={joinCaption(...yearShares)} />
      )}
      {reason ? <LabeledText label={t('leave.reason')} text={reason} /> : null}
      <LabeledText
        label={t('leave.detail.requestedAt')}
        text={joinCaption(formatDate(requestDate), formatTime(createdAt, SERVICE_TIME_ZONE))}
      />
      <TimeZoneNote />
    </Card>
  );
}

export function LeaveRequestScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const requestQuery = useApiQuery(leaveApi.getRequest, { params: { id } });
  const status = getVisibleData(requestQuery)?.status;
  const cancelSheet = useDisclosure();
  return (
    <Screen
      header={
        <DetailHeader
          title={t('leave.detail.title')}
          parentHref="/work"
          trailing={status && <LeaveStatusPill status={status} />}
        />
      }
      onRefresh={requestQuery.refetch}
    >
      <QueryState query={requestQuery} skeleton={['page']}>
        {(request) => <RequestDetails request={request} />}
      </QueryState>
      {status === 'pending' && (
        <TextButton tone="danger" label={t('leave.cancel.action')} onPress={cancelSheet.open} />
      )}
      {cancelSheet.isOpen && <CancelRequestSheet requestId={id} onClose={cancelSheet.close} />}
    </Screen>
  );
}
