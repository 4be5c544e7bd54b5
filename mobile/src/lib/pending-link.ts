import { create } from 'zustand';
import type { NotificationTarget } from './device';

const ENTRY_ROUTE = /^\/(welcome|sign-in|sign-up|forgot-password)?(\?|$)/;
const APP_ROUTE = /^\/[a-z]/;

interface PendingLink extends NotificationTarget {
  /** Set when only this account should return to the route. */
  accountId?: string;
}

/** A link that waits for a sign-in. */
export const usePendingLink = create<{ link: PendingLink | null }>(() => ({ link: null }));

/** Whether `route` only leads into the app, so that it is never a link's target. */
export function isEntryRoute(route: string): boolean {
  return ENTRY_ROUTE.test(route);
}

export function setPendingLink(link: PendingLink): void {
  if (APP_ROUTE.test(link.targetRoute) && !isEntryRoute(link.targetRoute)) usePendingLink.setState({ link });
}
