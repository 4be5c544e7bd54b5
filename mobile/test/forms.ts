import type { IsoDate } from '@sonbit/contract/dates';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, launchApp } from './launch-app';
import type { NativeRequest } from './network';

/** Launches the app with `responses` for its reads. Returns the list that collects its writes, unanswered. */
export async function launchForm({
  responses = {},
  ...options
}: Parameters<typeof launchApp>[0] = {}): Promise<NativeRequest[]> {
  const writes: NativeRequest[] = [];
  await launchApp({
    ...options,
    handleRequest(request) {
      const body = responses[new URL(request.url).pathname];
      if (request.method !== 'GET') writes.push(request);
      else if (body) request.respond(200, body);
    },
  });
  // The form mounts when its data arrives, and its submit button then ignores a double tap.
  await flushUpdates();
  return writes;
}

export async function settleRequest(settle: () => void): Promise<void> {
  act(settle);
  await flushUpdates();
}

export function parseBody({ body }: NativeRequest): unknown {
  return JSON.parse(String(body));
}

export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function getDayName(date: IsoDate): string {
  return new Date(date).toLocaleDateString('en', { dateStyle: 'full', timeZone: 'UTC' });
}

/** `date` must be in the month that the field's calendar opens on. */
export async function pickDate(label: string, date: IsoDate): Promise<void> {
  await pressControl('button', new RegExp(`^${label}: `));
  await pressControl('button', getDayName(date));
}
