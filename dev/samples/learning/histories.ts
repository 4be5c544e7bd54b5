// Sample data, written by a model. The learners and their notes are fictional.
import type { SampleLogin } from '../logins';

/** A zero-based card or page index, or a second of a video, in the material with an import key. */
export interface MaterialPosition {
  materialKey: string;
  position: number;
}

/** Every `day` is an offset from the day of loading. */
export interface StudyHistory {
  login: SampleLogin;
  /** Oldest first. The last entry is the current week. */
  weeklyMinutes: number[];
  completedLessons: { day: number; materialKey: string }[];
  startedLessons: ({ day: number } & MaterialPosition)[];
  /** Wrong answers are added to review. */
  attempts: { day: number; courseKey: string; wrongQuestionIndexes: number[] }[];
  /** How many of the latest certificates a member shows on the résumé. */
  resumeCertificateCount?: number;
  notes: {
    day: number;
    text: string;
    answer?: string;
    anchor?: MaterialPosition;
    isMarkedForReview?: boolean;
  }[];
  reviewMarks: ({ day: number } & MaterialPosition)[];
}

// Each review item was graded "Got it" on every due date before day -1. An item added on day 0, -2, -6,
// -14 or -30 is therefore due on day 0, at an interval of 1, 2, 4, 8 or 16 days. One added a day earlier
// is due on day -1, which is still today in time zones west of Seoul.
export const STUDY_HISTORIES: StudyHistory[] = [
  {
    login: 'member',
    weeklyMinutes: [45, 80, 62, 110, 0, 95, 128, 142],
    completedLessons: [
      { day: -48, materialKey: 'patient-identification' },
      { day: -42, materialKey: 'patient-privacy' },
      { day: -36, materialKey: 'handling-complaints' },
      { day: -30, materialKey: 'skin-anatomy' },
      { day: -28, materialKey: 'reading-a-skin-type' },
      { day: -14, materialKey: 'clean-tools' },
      { day: -11, materialKey: 'cuts-and-blood-spills' },
      { day: -9, materialKey: 'sun-protection' },
      { day: -6, materialKey: 'hand-hygiene' },
      { day: -4, materialKey: 'cleaning-instruments' },
      { day: -3, materialKey: 'light-and-tissue' },
    ],
    startedLessons: [
      { day: -1, materialKey: 'nail-anatomy', position: 2 },
      { day: 0, materialKey: 'laser-safety-basics', position: 84 },
    ],
    attempts: [
      { day: -30, courseKey: 'patient-safety-ko', wrongQuestionIndexes: [7] },
      { day: -6, courseKey: 'skin-care-foundations', wrongQuestionIndexes: [2, 4, 6, 7] },
      { day: -2, courseKey: 'skin-care-foundations', wrongQuestionIndexes: [7] },
    ],
    resumeCertificateCount: 1,
    notes: [
      {
        day: -48,
        text: '“맞으시죠?” 대신 “성함이 어떻게 되세요?”라고 묻기.',
        anchor: { materialKey: 'patient-identification', position: 1 },
        isMarkedForReview: true,
      },
      {
        day: -14,
        text: 'What does contact time mean?',
        answer: 'The surface stays wet for that whole time. Set a timer instead of guessing.',
        anchor: { materialKey: 'clean-tools', position: 2 },
        isMarkedForReview: true,
      },
      { day: -11, text: 'Ask about the dates of the next workshop.' },
      {
        day: -2,
        text: 'Clean → dry → pack → sterilize. Never skip the first step.',
        anchor: { materialKey: 'cleaning-instruments', position: 1 },
        isMarkedForReview: true,
      },
      {
        day: -1,
        text: 'The epidermis has no vessels. It is fed from the dermis below.',
        anchor: { materialKey: 'skin-anatomy', position: 1 },
      },
      {
        day: -3,
        text: 'Door sign on before the key turns.',
        anchor: { materialKey: 'laser-safety-basics', position: 20 },
      },
      {
        day: 0,
        text: 'Eyewear must match the wavelength. Check the label, not the lens colour.',
        anchor: { materialKey: 'laser-safety-basics', position: 68 },
      },
    ],
    reviewMarks: [
      { day: -30, materialKey: 'skin-anatomy', position: 2 },
      { day: -14, materialKey: 'clean-tools', position: 0 },
      { day: -7, materialKey: 'sun-protection', position: 1 },
      { day: -6, materialKey: 'hand-hygiene', position: 1 },
      { day: -3, materialKey: 'cleaning-instruments', position: 3 },
      { day: -1, materialKey: 'light-and-tissue', position: 3 },
      { day: 0, materialKey: 'laser-safety-basics', position: 8 },
    ],
  },
  {
    login: 'staff',
    weeklyMinutes: [35, 20, 0, 40, 55, 30],
    completedLessons: [
      { day: -35, materialKey: 'how-we-work' },
      { day: -30, materialKey: 'hand-hygiene' },
      { day: -2, materialKey: 'light-and-tissue' },
    ],
    startedLessons: [{ day: -1, materialKey: 'cleaning-instruments', position: 2 }],
    attempts: [{ day: -30, courseKey: 'hanbit-first-week', wrongQuestionIndexes: [2] }],
    notes: [
      {
        day: -1,
        text: 'The first rinse is cool. Hot water sets blood onto the metal.',
        anchor: { materialKey: 'cleaning-instruments', position: 2 },
      },
    ],
    reviewMarks: [
      { day: -30, materialKey: 'hand-hygiene', position: 3 },
      { day: -2, materialKey: 'light-and-tissue', position: 5 },
    ],
  },
  {
    login: 'staffWithoutLeave',
    weeklyMinutes: [25, 48, 18],
    completedLessons: [
      { day: -14, materialKey: 'clean-tools' },
      { day: -8, materialKey: 'cuts-and-blood-spills' },
      { day: -2, materialKey: 'skin-anatomy' },
    ],
    startedLessons: [{ day: -1, materialKey: 'reading-a-skin-type', position: 48 }],
    attempts: [{ day: -6, courseKey: 'salon-hygiene', wrongQuestionIndexes: [1, 8] }],
    notes: [],
    reviewMarks: [{ day: -2, materialKey: 'skin-anatomy', position: 3 }],
  },
];
