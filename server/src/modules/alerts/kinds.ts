import { CAREER_ALERT_KINDS } from './career-kinds';
import { LEARNING_ALERT_KINDS } from './learning-kinds';
import { QUESTION_ALERT_KINDS } from './question-kinds';
import { TRAINING_ALERT_KINDS } from './training-kinds';
import { WORK_ALERT_KINDS } from './work-kinds';

export const ALERT_KINDS = {
  ...LEARNING_ALERT_KINDS,
  ...QUESTION_ALERT_KINDS,
  ...TRAINING_ALERT_KINDS,
  ...CAREER_ALERT_KINDS,
  ...WORK_ALERT_KINDS,
};

export type AlertKind = keyof typeof ALERT_KINDS;
