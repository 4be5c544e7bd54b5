import { type Program, trainingApi } from '@sonbit/contract/training';
import { hasSessionEnded } from '@sonbit/contract/training-rules';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FIELD_STYLES } from '@/components/cover';
import { CoverHeader, DetailHeader } from '@/components/header';
import { Divider, Row } from '@/components/layout';
import { ListCard, ListRow } from '@/components/list-card';
import { Markdown } from '@/components/markdown';
import { Pill } from '@/components/pill';
import { getVisibleData, QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useImageUri } from '@/features/files/queries';
import { useApiQuery } from '@/lib/api/use-api-query';
import { getCurrentTime } from '@/lib/clock';
import { joinCaption } from '@/lib/format';
import { canApplyForSession, describeAvailability } from './availability';
import { BookingStatusPill } from './booking-status';
import { useTrainingFormatter } from './use-training-formatter';
import { VenueSection } from './venue-section';

function SessionRow({
  programId,
  session,
}: {
  programId: string;
  session: Program['sessions'][number];
}): ReactNode {
  const { t } = useTranslation();
  const { formatSessionDates, formatSessionTimes } = useTrainingFormatter();
  const { booking } = session;
  const href = booking ? `/bookings/${booking.id}` : `/programs/${programId}/apply?session=${session.id}`;
  return (
    <ListRow
      title={formatSessionDates(session)}
      caption={joinCaption(formatSessionTimes(session), session.venueName, session.venueAddress)}
      pill={
        booking ? (
          <BookingStatusPill status={booking.status} />
        ) : (
          <Pill {...describeAvailability(session, t)} />
        )
      }
      onPress={booking || canApplyForSession(session) ? () => router.navigate(href) : undefined}
    />
  );
}

function ProgramContent({ program }: { program: Program }): ReactNode {
  const { t } = useTranslation();
  const { formatCost } = useTrainingFormatter();
  const sessions = program.sessions.filter((session) => !hasSessionEnded(session, getCurrentTime()));
  return (
    <>
      <Text role="heading" variant="title">
        {program.title}
      </Text>
      <Row gap="sm" isWrapping>
        <Pill tone={FIELD_STYLES[program.fieldTag].tone} label={t(`common.fields.${program.fieldTag}`)} />
        <Pill label={t(`training.kinds.${program.kind}`)} />
      </Row>
      <Card>
        <Row gap="xs" justify="space-between" isWrapping>
          <Text variant="label">{t('training.cost')}</Text>
          <Text variant="section" color="primary">
            {formatCost(program.costKrw)}
          </Text>
        </Row>
        <Divider />
        <Text variant="label">{t('training.conditions')}</Text>
        <Text>{program.conditions || t('training.noConditions')}</Text>
      </Card>
      <Section title={t('training.sessions')}>
        {sessions.length > 0 ? (
          <ListCard>
            {sessions.map((session) => (
              <SessionRow key={session.id} programId={program.id} session={session} />
            ))}
          </ListCard>
        ) : (
          <Text color="muted">{t('training.noSessions')}</Text>
        )}
      </Section>
      {program.description ? (
        <Section title={t('training.about')}>
          <Markdown text={program.description} />
        </Section>
      ) : null}
      <VenueSection program={program} />
    </>
  );
}

function MainAction({ program, sessionId }: { program: Program; sessionId?: string }): ReactNode {
  const { t } = useTranslation();
  const canApply = program.sessions.some(canApplyForSession);
  const latestBooking = program.sessions.flatMap(({ booking }) => booking ?? []).at(-1);
  if (!canApply && latestBooking) {
    return (
      <Button
        label={t('training.viewBooking')}
        onPress={() => router.navigate(`/bookings/${latestBooking.id}`)}
      />
    );
  }
  return (
    <Button
      label={t(canApply ? 'training.apply.submit' : 'training.apply.closed')}
      isDisabled={!canApply}
      onPress={() =>
        router.navigate({ pathname: '/programs/[id]/apply', params: { id: program.id, session: sessionId } })
      }
    />
  );
}

export function ProgramScreen(): ReactNode {
  const { t } = useTranslation();
  // `session` is the one that the program's card showed.
  const { id, session } = useLocalSearchParams<{ id: string; session?: string }>();
  const programQuery = useApiQuery(trainingApi.getProgram, { params: { id } });
  const program = getVisibleData(programQuery);
  const coverUri = useImageUri(program?.coverUrl);
  const header = program ? (
    <CoverHeader parentHref="/training" fieldTag={program.fieldTag} uri={coverUri} />
  ) : (
    <DetailHeader title={t('common.tabs.training')} parentHref="/training" />
  );
  return (
    <Screen
      header={header}
      footer={program && <MainAction program={program} sessionId={session} />}
      onRefresh={programQuery.refetch}
    >
      <QueryState query={programQuery} skeleton={['coverCard', 'card', 'heading', 'rows']}>
        {(data) => <ProgramContent program={data} />}
      </QueryState>
    </Screen>
  );
}
