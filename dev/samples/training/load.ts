import { alertsApi } from '@sonbit/contract/alerts';
import { type NewBooking, trainingApi } from '@sonbit/contract/training';
import { getOnlyRow } from '@sonbit/server/database/queries';
import { accounts } from '@sonbit/server/modules/auth/tables';
import { createBooking } from '@sonbit/server/modules/training/booking-writes';
import type { ApiClient } from '@sonbit/server/test/api-client';
import type { SampleContext } from '../sample-context';

/** A booking of the program's first session. `answerTexts` are in the order of its questions. */
async function buildBooking(
  member: ApiClient,
  title: string,
  answerTexts: string[] = [],
): Promise<NewBooking> {
  const { items } = await member.call(trainingApi.listPrograms);
  const { id } = getOnlyRow(items.filter((program) => program.title === title));
  const { sessions, questions } = await member.call(trainingApi.getProgram, { params: { id } });
  const answers = Object.fromEntries(
    questions.map((question, index) => [question.id, answerTexts[index] ?? '']),
  );
  return { programId: id, sessionId: getOnlyRow(sessions.slice(0, 1)).id, answers };
}

/** Confirms `seatCount` bookings for new accounts that have no password and so cannot sign in. */
async function fillSeats(
  { appContext, runCommand }: SampleContext,
  booking: NewBooking,
  seatCount: number,
): Promise<void> {
  const attendees = Array.from({ length: seatCount }, (_, index) => {
    const email = `attendee-${booking.sessionId.slice(0, 8)}-${index + 1}@example.com`;
    const displayName = `Sample attendee ${index + 1}`;
    return {
      type: 'member' as const,
      email,
      authSubject: email,
      displayName,
      createdAt: appContext.clock.now(),
    };
  });
  for (const account of await appContext.db.insert(accounts).values(attendees).returning()) {
    const { id } = await createBooking(appContext, account.id, booking);
    await runCommand(['decide', 'booking', id, 'confirmed']);
  }
}

async function markHistoryRead(member: ApiClient, bookingIds: string[]): Promise<void> {
  for (const id of bookingIds) {
    const { notices } = await member.call(trainingApi.getBooking, { params: { id } });
    for (const notice of notices.filter(({ locked }) => !locked)) {
      await member.call(trainingApi.markNoticeRead, { params: { id: notice.id } });
    }
  }
  const { items: alerts } = await member.call(alertsApi.listAlerts);
  for (const { id } of alerts.filter(({ category }) => category === 'training')) {
    await member.call(alertsApi.markRead, { params: { id } });
  }
}

export default async function loadTrainingSamples(samples: SampleContext): Promise<void> {
  const { setDay, importFile, runCommand, translate } = samples;
  setDay(-20);
  await importFile(new URL('programs.yaml', import.meta.url));
  const member = await samples.signIn('member');

  async function applyForProgram(title: string, answerTexts?: string[]): Promise<string> {
    const body = await buildBooking(member, translate(title), answerTexts?.map(translate));
    return (await member.call(trainingApi.createBooking, { body })).id;
  }

  await fillSeats(samples, await buildBooking(member, translate('Laser safety lab')), 20);
  await fillSeats(
    samples,
    await buildBooking(member, translate('Hands-on skin analysis'), [translate('Aesthetician')]),
    4,
  );

  const attendedId = await applyForProgram('Wound dressing practice');
  const confirmedId = await applyForProgram('Hands-on skin analysis', [
    'Nurse',
    'Telling dry skin from dehydrated skin.',
  ]);
  const rejectedId = await applyForProgram('Operating theatre observation day');
  const cancelledId = await applyForProgram('Difficult conversations at the front desk');
  const calledOffId = await applyForProgram('Scalp and hair consultation', ['Under a year']);

  setDay(-18, '11:20');
  await runCommand(['decide', 'booking', `${attendedId},${calledOffId}`, 'confirmed']);
  await runCommand([
    'decide',
    'booking',
    rejectedId,
    'rejected',
    '--reason',
    translate('This day is for nurses with two years in a theatre.'),
  ]);
  await member.call(trainingApi.cancelBooking, { params: { id: cancelledId } });

  setDay(-12, '16:40');
  await runCommand(['decide', 'booking', attendedId, 'attended']);

  setDay(-2);
  const appliedId = await applyForProgram('Busan clinic tour');
  await markHistoryRead(member, [attendedId, confirmedId, appliedId]);

  setDay(-1, '09:12');
  await runCommand(['decide', 'booking', confirmedId, 'confirmed']);
  setDay(0, '08:05');
  await importFile(new URL('changes.yaml', import.meta.url));
}
