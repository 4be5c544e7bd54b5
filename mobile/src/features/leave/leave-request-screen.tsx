import { type LeaveRequest, leaveApi } from '@sonbit/contract/leave';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DetailHeader } from '@/components/header';
import { IconTile } from '@/components/icon';
import { Column, Divider, Row } from '@/components/layout';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { TimeZoneNote } from '@/components/time-zone-note';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useApiQuery } from '@/lib/api/use-api-query';
import { joinCaption, useFormatter } from '@/lib/format';
import { showToast } from '@/lib/toast';
import { useDisclosure } from '@/lib/use-disclosure';
import type { Tone } from '@/theme/palettes';
import { LeaveStatusPill, STATUS_TONES, useLeaveRequestLabels } from './leave-request-row';
import { LEAVE_READS } from './queries';

function LabeledValue({
  label,
  value,
  tone,
}: {
  label: string;
  value: string | null;
  tone?: Tone;
}): ReactNode {
  if (!value) return null;
  return (
    <Column gap="none">
      <Text variant="label" color={tone}>
        {label}
      </Text>
      <Text>{value}</Text>
    </Column>
  );
}

function RequestDetails({ request }: { request: LeaveRequest }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormatter();
  const { title, caption } = useLeaveRequestLabels(request);
  const { status, daysByYear, reason, decisionReason, createdAt } = request;
  const yearShares = Object.entries(daysByYear).map(([year, count]) =>
    t('leave.detail.daysInYear', { year, count }),
  );
  return (
    <Card variant="feature">
      <Row>
        <IconTile icon={CalendarDays} tone={STATUS_TONES[status]} size={48} />
        <Column gap="none" isFlexible>
          <Text variant="section">{title}</Text>
          <Text color="muted">{caption}</Text>
        </Column>
      </Row>
      <Divider />
      <LabeledValue
        label={t('leave.detail.decisionReason')}
        value={decisionReason}
        tone={STATUS_TONES[status]}
      />
      {yearShares.length > 1 && (
        <LabeledValue label={t('leave.workingDays')} value={joinCaption(...yearShares)} />
      )}
      <LabeledValue label={t('leave.reason')} value={reason} />
      <LabeledValue
        label={t('leave.detail.requestedAt')}
        value={joinCaption(formatRelativeDay(createdAt), formatTime(createdAt))}
      />
      <TimeZoneNote />
    </Card>
  );
}

function CancelRequestSheet({ requestId, onClose }: { requestId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const cancelRequest = useApiMutation(leaveApi.cancelRequest, {
    invalidates: LEAVE_READS,
    hasInlineError: true,
    onSuccess() {
      onClose();
      showToast(t('leave.cancel.done'));
    },
  });
  return (
    <ConfirmSheet
      title={t('leave.cancel.title')}
      message={t('leave.cancel.message')}
      confirmLabel={t('leave.cancel.action')}
      cancelLabel={t('leave.cancel.keep')}
      isBusy={cancelRequest.isPending}
      error={cancelRequest.error}
      onConfirm={() => cancelRequest.mutate({ params: { id: requestId } })}
      onClose={onClose}
    />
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
      footer={
        status === 'pending' && (
          <Button
            variant="secondary"
            tone="danger"
            label={t('leave.cancel.action')}
            onPress={cancelSheet.open}
          />
        )
      }
      onRefresh={requestQuery.refetch}
    >
      <QueryState query={requestQuery} skeleton={['page']}>
        {(request) => <RequestDetails request={request} />}
      </QueryState>
      {cancelSheet.isOpen && <CancelRequestSheet requestId={id} onClose={cancelSheet.close} />}
    </Screen>
  );
}
