import type { Page, Route } from '@playwright/test';

interface PausedRequests {
  routes: Route[];
  /** Sends the paused requests, and lets later ones through. */
  resume(): void;
}

/** Leaves API requests unanswered, as a stalled connection does. `isMatch` receives a path such as `/learn`. */
export async function pauseRequests(
  page: Page,
  isMatch: (path: string) => boolean = () => true,
): Promise<PausedRequests> {
  const routes: Route[] = [];
  const resumption = new AbortController();
  const resumed = new Promise((resolve) => resumption.signal.addEventListener('abort', resolve));
  await page.route(
    ({ pathname }) => pathname.startsWith('/api/') && isMatch(pathname.slice('/api'.length)),
    async (route) => {
      routes.push(route);
      await resumed;
      await route.continue();
    },
  );
  return { routes, resume: () => resumption.abort() };
}

/** Lets the next request for `path` reach the server, and discards its response. */
export async function dropNextResponse(page: Page, path: string): Promise<void> {
  await page.route(`**/api${path}`, (route) => route.fetch().then(() => route.abort()), { times: 1 });
}
