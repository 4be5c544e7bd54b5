import alerts from './alerts.json';
import auth from './auth.json';
import career from './career.json';
import certificates from './certificates.json';
import common from './common.json';
import documents from './documents.json';
import exams from './exams.json';
import files from './files.json';
import jobs from './jobs.json';
import learning from './learning.json';
import leave from './leave.json';
import notes from './notes.json';
import offline from './offline.json';
import practice from './practice.json';
import questions from './questions.json';
import records from './records.json';
import review from './review.json';
import settings from './settings.json';
import staffCard from './staff-card.json';
import training from './training.json';

export const translation = {
  alerts,
  auth,
  career,
  certificates,
  common,
  documents,
  exams,
  files,
  jobs,
  learning,
  leave,
  notes,
  offline,
  practice,
  questions,
  records,
  review,
  settings,
  staffCard,
  training,
};
