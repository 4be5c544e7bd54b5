import { practiceApi } from '@sonbit/contract/practice';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { savePracticeAnswer } from './answers';
import { listRoundQuestions } from './rounds';
import { getWeakestTopic, listTopics } from './topics';

export function registerPracticeRoutes(app: FastifyInstance, context: AppContext): void {
  addRoute(app, practiceApi.getTopics, async ({ account, params }) => ({
    topics: await listTopics(context.db, account, params.id),
  }));
  addRoute(app, practiceApi.listQuestions, async ({ account, params, query }) => ({
    items: await listRoundQuestions(context, account, params.id, query),
  }));
  addRoute(app, practiceApi.saveAnswer, ({ account, body }) => savePracticeAnswer(context, account, body));
  addRoute(app, practiceApi.getWeakestTopic, async ({ account }) => ({
    topic: await getWeakestTopic(context.db, account),
  }));
}
