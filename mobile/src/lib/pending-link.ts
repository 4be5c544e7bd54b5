import { create } from 'zustand';
import type { NotificationTarget } from './device';

const ENTRY_ROUTE = /^\/(welcome|sign-in|sign-up|forgot-password|privacy-notice)?(\?|$)/;
const APP_ROUTE = /^\/[a-z]/;

interface PendingLink extends NotificationTarget {
  /** Set when only this account should return to the route. */
  accountId?: string;
}

interface PendingNavigation {
  /** A link that waits for a sign-in. */
  link: PendingLink | null;
  /** A route to open after the sign-in, on top of the link's target. */
  modalRoute: string | null;
}

export const usePendingLink = create<PendingNavigation>(() => ({ link: null, modalRoute: null }));

/** Whether `route` only leads into the app, so that it is never a link's target. */
export function isEntryRoute(route: string): boolean {
  return ENTRY_ROUTE.test(route);
}

export function setPendingLink(link: PendingLink): void {
  if (APP_ROUTE.test(link.targetRoute) && !isEntryRoute(link.targetRoute)) usePendingLink.setState({ link });
}
