import type { Booking, Venue } from '@sonbit/contract/training';
import { hasSessionEnded, OPEN_STATUSES } from '@sonbit/contract/training-rules';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/banner';
import { getCurrentTime } from '@/lib/clock';
import { BOOKING_STATUS_STYLES, getDisplayStatus } from '../booking-status';
import { useTrainingFormatter } from '../use-training-formatter';

/** Gives the address when only that has changed. */
function describePreviousVenue(previous: Venue, current: Venue): string {
  return (previous.venueName === current.venueName && previous.venueAddress) || previous.venueName;
}

/** Explains the booking's status, and what the organizer has changed since it was made. */
export function BookingBanners({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatSession } = useTrainingFormatter();
  const { previousTime, previousVenue } = booking;
  const status = getDisplayStatus(booking);
  const isUpcoming =
    OPEN_STATUSES.includes(booking.status) && !hasSessionEnded(booking.session, getCurrentTime());
  return (
    <>
      {isUpcoming && previousTime && (
        <Banner
          icon={CalendarClock}
          tone="warning"
          message={t('training.booking.timeChanged', { time: formatSession(previousTime) })}
        />
      )}
      {isUpcoming && previousVenue && (
        <Banner
          icon={MapPin}
          tone="warning"
          message={t('training.booking.venueChanged', {
            venue: describePreviousVenue(previousVenue, booking.program),
          })}
        />
      )}
      {status !== 'confirmed' && status !== 'attended' && (
        <Banner {...BOOKING_STATUS_STYLES[status]} message={t(`training.booking.explanations.${status}`)} />
      )}
    </>
  );
}
