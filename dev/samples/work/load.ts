import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { alertsApi } from '@sonbit/contract/alerts';
import { documentsApi } from '@sonbit/contract/documents';
import { MAX_PAGE_SIZE } from '@sonbit/contract/pagination';
import { recordsApi } from '@sonbit/contract/records';
import { uploadFile } from '@sonbit/server/test/files';
import type { SampleContext } from '../sample-context';
import { ensureHolidaysLoaded, loadLeaveHistory } from './leave-history';

const DOCUMENTS = [
  { dayOffset: -27, title: 'Nursing licence', fileName: 'nursing-licence.jpg' },
  { dayOffset: -6, title: 'Health certificate', fileName: 'health-certificate.pdf' },
];

async function uploadDocuments({ setDay, signIn, translate }: SampleContext): Promise<void> {
  for (const { dayOffset, title, fileName } of DOCUMENTS) {
    setDay(dayOffset);
    const staff = await signIn('staff');
    const filePath = translate(fileName);
    const bytes = await readFile(new URL(filePath, import.meta.url));
    const fileUrl = await uploadFile(staff, bytes, basename(filePath));
    await staff.call(documentsApi.createDocument, { body: { title: translate(title), fileUrl } });
  }
}

/** Completes the missions that were due some days ago, and reads the work alerts so far. */
async function closeOldItems({ getDate, setDay, signIn }: SampleContext): Promise<void> {
  setDay(-4);
  const staff = await signIn('staff');
  for (const { id, due } of (await staff.call(recordsApi.listMissions)).items) {
    if (due < getDate(-4)) await staff.call(recordsApi.markMissionDone, { params: { id } });
  }
  const { items: alerts } = await staff.call(alertsApi.listAlerts, { query: { limit: MAX_PAGE_SIZE } });
  for (const { id, category } of alerts) {
    if (category === 'work') await staff.call(alertsApi.markRead, { params: { id } });
  }
}

export default async function loadWorkSamples(samples: SampleContext): Promise<void> {
  samples.setDay(-10);
  await samples.importFile(new URL('history.yaml', import.meta.url));
  await ensureHolidaysLoaded(samples);
  await loadLeaveHistory(samples);
  await uploadDocuments(samples);
  await closeOldItems(samples);
  samples.setDay(-1, '17:30');
  await samples.importFile(new URL('recent.yaml', import.meta.url));
}
