import type { SampleContext } from '../sample-context';
import { STUDY_HISTORIES } from './histories';
import { replayHistory } from './replay-history';

/** In the order that the app lists them. */
const CONTENT_FILES = [
  'hanbit-first-week.yaml',
  'infection-control.yaml',
  'skin-care-foundations.yaml',
  'laser-safety.yaml',
  'salon-hygiene.yaml',
  'nail-anatomy.yaml',
  'patient-safety-ko.yaml',
  'skin-care-foundations-ko.yaml',
];

export default async function loadLearningSamples(samples: SampleContext): Promise<void> {
  samples.setDay(-60);
  // The app lists the latest import first.
  for (const fileName of CONTENT_FILES.toReversed())
    await samples.importFile(new URL(fileName, import.meta.url));
  samples.setDay(-9);
  await samples.importFile(new URL('assignments.yaml', import.meta.url));
  for (const history of STUDY_HISTORIES) await replayHistory(samples, history);
}
