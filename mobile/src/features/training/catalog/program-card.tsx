import { getServiceDate } from '@sonbit/contract/dates';
import { hasSessionStarted } from '@sonbit/contract/training-rules';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Cover, FIELD_STYLES } from '@/components/cover';
import { IconCaption } from '@/components/icon-caption';
import { Column, Row } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useImageUri } from '@/features/files/queries';
import { getCurrentTime } from '@/lib/clock';
import { joinCaption, useFormatter } from '@/lib/format';
import { CompactFontScale } from '@/theme/font-scale';
import { SPACING } from '@/theme/tokens';
import { describeAvailability } from '../availability';
import { useTrainingFormatter } from '../use-training-formatter';
import type { ListedProgram } from './use-program-list';

const MAX_FRACTIONAL_DISTANCE_KM = 10;

const styles = StyleSheet.create({
  cover: { aspectRatio: 4 },
  kind: { position: 'absolute', top: SPACING.md, left: SPACING.lg },
  body: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

function roundDistance(distanceKm: number): number {
  return distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? distanceKm : Math.round(distanceKm);
}

export function ProgramCard({ program }: { program: ListedProgram }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { formatSession, formatCost } = useTrainingFormatter();
  const coverUri = useImageUri(program.coverUrl);
  const { distanceKm, nextOpenStart } = program;
  const [nextSession, ...otherSessions] = program.sessions;
  const venueName = nextSession?.venueName ?? program.venueName;
  // The coordinates are those of the program's venue.
  const distance =
    distanceKm !== undefined &&
    venueName === program.venueName &&
    `${formatNumber(roundDistance(distanceKm))} km`;
  const formatStart = (start: string): string => formatDate(getServiceDate(new Date(start)));
  const laterDates = otherSessions
    .filter((session) => !hasSessionStarted(session, getCurrentTime()))
    .map(({ start }) => formatStart(start));
  // Set when the next session is full and a later one is not. The card then stands for no single session.
  const laterOpenStart = nextSession && nextSession.booked >= nextSession.capacity ? nextOpenStart : null;
  const params = { id: program.id, session: laterOpenStart ? undefined : nextSession?.id };

  return (
    <Card variant="flush" onPress={() => router.navigate({ pathname: '/programs/[id]', params })}>
      <Cover fieldTag={program.fieldTag} uri={coverUri} iconSize={36} style={styles.cover} />
      <Column gap="xs" style={styles.body}>
        <Text variant="section" numberOfLines={3}>
          {program.title}
        </Text>
        {nextSession && <IconCaption icon={CalendarDays} text={formatSession(nextSession)} />}
        {laterDates.length > 0 && (
          <IconCaption icon={Repeat} text={t('training.laterDates', { dates: joinCaption(...laterDates) })} />
        )}
        <IconCaption icon={MapPin} text={joinCaption(distance, venueName)} />
        <Row gap="sm" justify="space-between" isWrapping>
          <Text variant="section" color="primary">
            {formatCost(program.costKrw)}
          </Text>
          {laterOpenStart ? (
            <Pill tone="success" label={t('training.seatsOn', { date: formatStart(laterOpenStart) })} />
          ) : (
            nextSession && <Pill {...describeAvailability(nextSession, t)} />
          )}
        </Row>
      </Column>
      <Row style={styles.kind}>
        <CompactFontScale>
          <Pill
            label={t(`training.kinds.${program.kind}`)}
            tone={FIELD_STYLES[program.fieldTag].tone}
            isOnCover
          />
        </CompactFontScale>
      </Row>
    </Card>
  );
}
