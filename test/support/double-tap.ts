import type { AppDriver } from './app-driver';

const PAUSE_OFFSET_MS = 10_000;

/** Taps twice with the page's timers paused, so that a slow run is still a double tap. Needs `clock.install()`. */
export async function doubleTapButton(app: AppDriver, name: string): Promise<void> {
  const button = app.getButton(name);
  await button.click({ trial: true });
  await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + PAUSE_OFFSET_MS);
  await button.dblclick();
  await app.page.clock.resume();
}
