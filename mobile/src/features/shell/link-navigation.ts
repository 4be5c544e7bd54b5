import { addEventListener, getInitialURL } from 'expo-linking';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { markAlertRead } from '@/features/alerts/alert-read-outbox';
import { getDevice } from '@/lib/device';
import { isEntryRoute, setPendingLink, usePendingLink } from '@/lib/pending-link';
import { useSession } from '@/lib/session/session-provider';
import { useSessionStore } from '@/lib/session/session-store';

// A development-client URL, a web URL, or the app's own scheme.
const URL_PREFIX = /^(exps?:\/\/[^/]*(\/--)?|https?:\/\/[^/]*|\w+:\/\/)\/*/;

/** The router opens a link by itself when signed in. Otherwise the link waits for the sign-in. */
function captureUrl(url: string | null): void {
  if (url && !useSessionStore.getState().signedIn)
    setPendingLink({ targetRoute: url.replace(URL_PREFIX, '/') });
}

export async function captureInitialLink(): Promise<void> {
  captureUrl(await getInitialURL());
}

export function useLinkCapture(): void {
  useEffect(() => {
    const subscription = addEventListener('url', ({ url }) => captureUrl(url));
    return () => subscription.remove();
  }, []);
  useEffect(() => getDevice().notifications.onTap(setPendingLink), []);
}

/** Opens the pending link, and makes the current route pending when the session expires. */
export function usePendingLinkNavigation(): void {
  const session = useSession();
  const pathname = usePathname();
  const { link, modalRoute } = usePendingLink();
  // The first route after sign-in redirects to a tab, which would replace a link opened earlier.
  const hasRedirected = !isEntryRoute(pathname);

  useEffect(() => {
    if (!link || !hasRedirected || session.signal.aborted) return;
    usePendingLink.setState({ link: null });
    if ((link.accountId ?? session.accountId) !== session.accountId) return;
    if (link.alertId) markAlertRead(session, link.alertId);
    router.navigate(link.targetRoute);
  }, [link, hasRedirected, session]);

  useEffect(() => {
    if (!modalRoute || link || !hasRedirected) return;
    usePendingLink.setState({ modalRoute: null });
    router.navigate(modalRoute);
  }, [modalRoute, link, hasRedirected]);

  useEffect(
    () =>
      useSessionStore.subscribe(({ hasExpired }) => {
        if (hasExpired) setPendingLink({ targetRoute: pathname, accountId: session.accountId });
      }),
    [pathname, session],
  );
}
