import { equalsAny } from '../../database/queries';
import { groupBy } from '../../import/group-by';
import type { ImportRun } from '../../import/section';
import { createAlerts, type NewAlert } from '../alerts/alerts';
import { accounts } from '../auth/tables';
import { lockAccountsAgainstDeletion } from './locks';
import type { NoticeRecipient } from './notice-recipients';
import type { AffectedBooking, SessionChange } from './session-changes';
import { toSessionTime } from './sessions';

function getChangeKind({ isCalledOff, previousTime, previousVenue }: SessionChange): NewAlert['kind'] {
  if (isCalledOff) return 'session_called_off';
  if (!previousTime) return 'venue_changed';
  return previousVenue ? 'session_moved_with_venue' : 'session_moved';
}

function buildSessionAlert({ booking, change }: AffectedBooking): NewAlert {
  return {
    accountId: booking.accountId,
    kind: getChangeKind(change),
    body: change.previousVenue ? `${change.programTitle} · ${change.venue.venueName}` : change.programTitle,
    dates: { type: 'session', ...change.time },
    targetRoute: `/bookings/${booking.id}`,
  };
}

/** Names the notice of `recipient`, and counts the booking's other new or corrected ones. */
function buildNoticeAlert(recipient: NoticeRecipient, otherNoticeCount: number): NewAlert {
  const { accountId, bookingId, noticeId, noticeTitle, programTitle } = recipient;
  const subject = otherNoticeCount > 0 ? `${noticeTitle} (+${otherNoticeCount})` : noticeTitle;
  return {
    accountId,
    kind: recipient.isNewReader ? 'notice_published' : 'notice_updated',
    body: `${subject} · ${programTitle}`,
    dates: { type: 'session', ...toSessionTime(recipient.session) },
    targetRoute: `/bookings/${bookingId}?notice=${noticeId}`,
  };
}

/** Sends one alert per booking. A change to its session takes precedence over its notices. */
export async function sendChangeAlerts(
  run: ImportRun,
  affectedBookings: AffectedBooking[],
  noticeRecipients: NoticeRecipient[],
): Promise<void> {
  const alertsByBookingId = new Map<string, NewAlert>();
  for (const [bookingId, [newest, ...others]] of groupBy(
    noticeRecipients,
    (recipient) => recipient.bookingId,
  )) {
    if (newest) alertsByBookingId.set(bookingId, buildNoticeAlert(newest, others.length));
  }
  for (const affected of affectedBookings)
    alertsByBookingId.set(affected.booking.id, buildSessionAlert(affected));

  // A notice's readers are not locked yet unless a session changed, so one may have been deleted.
  const alerts = [...alertsByBookingId.values()];
  const isRecipient = equalsAny(
    accounts.id,
    alerts.map(({ accountId }) => accountId),
  );
  const recipientIds = new Set(await lockAccountsAgainstDeletion(run.tx, isRecipient));
  await createAlerts(
    run.tx,
    run.now,
    alerts.filter(({ accountId }) => recipientIds.has(accountId)),
  );
  run.reportEffect(run.isDryRun ? 'people who would be told' : 'people told', recipientIds.size);
}
