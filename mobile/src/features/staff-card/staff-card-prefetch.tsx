import type { ReactNode } from 'react';
import { useStaffCard } from './use-staff-card';

/** Stores the card on the device from sign-in on, so that it shows offline even if Work was never opened. */
export function StaffCardPrefetch(): ReactNode {
  useStaffCard();
  return null;
}
