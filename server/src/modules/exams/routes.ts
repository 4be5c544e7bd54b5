import { examsApi } from '@sonbit/contract/exams';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { getAttempt, listAttempts } from './attempt-reads';
import { startAttempt } from './attempt-start';
import { saveAnswers, submitAttempt } from './attempt-writes';

export function registerExamRoutes(app: FastifyInstance, context: AppContext): void {
  addRoute(app, examsApi.startAttempt, ({ account, params }) => startAttempt(context, account, params.id));
  addRoute(app, examsApi.listAttempts, ({ account, params, query }) =>
    listAttempts(context, account.id, params.id, query),
  );
  addRoute(app, examsApi.getAttempt, ({ account, params }) => getAttempt(context, account.id, params.id));
  addRoute(app, examsApi.saveAnswers, ({ account, params, body }) =>
    saveAnswers(context, account.id, params.id, body.answers),
  );
  addRoute(app, examsApi.submitAttempt, ({ account, params }) =>
    submitAttempt(context, account.id, params.id),
  );
}
