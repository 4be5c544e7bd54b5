import type { Account } from '@sonbit/contract/auth';
import { reviewApi } from '@sonbit/contract/review';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AppContext } from '../../context';
import { getLearnerToday, getLocale } from '../../http/request-headers';
import { addRoute } from '../../http/route';
import { listWrongQuestionIds } from '../exams/reviewed-questions';
import type { Learner } from './item-reads';
import { addDeck, addQuestions, markForReview } from './marks';
import { getReviewSchedule, gradeReviewItem, listAllItems, listDueItems, removeReviewItem } from './queue';

export function registerReviewRoutes(app: FastifyInstance, context: AppContext): void {
  const { db, clock } = context;

  function getLearner({ account, request }: { account: Account; request: FastifyRequest }): Learner {
    return { account, today: getLearnerToday(request, clock), locale: getLocale(request) };
  }

  addRoute(app, reviewApi.listDueItems, (input) => listDueItems(context, getLearner(input), input.query));
  addRoute(app, reviewApi.listItems, (input) => listAllItems(context, getLearner(input), input.query));
  addRoute(app, reviewApi.getSchedule, (input) => getReviewSchedule(db, getLearner(input)));
  addRoute(app, reviewApi.markForReview, (input) => markForReview(context, getLearner(input), input.body));
  addRoute(app, reviewApi.gradeItem, (input) =>
    gradeReviewItem(context, getLearner(input), input.params.id, input.body.result),
  );
  addRoute(app, reviewApi.removeItem, ({ account, params }) => removeReviewItem(db, account.id, params.id));
  addRoute(app, reviewApi.addDeck, (input) => addDeck(context, getLearner(input), input.params.id));
  addRoute(app, reviewApi.addQuestions, (input) =>
    addQuestions(context, getLearner(input), input.body.questionIds),
  );
  addRoute(app, reviewApi.addWrongAnswers, async (input) => {
    const questionIds = await listWrongQuestionIds(context, input.account.id, input.params.id, input.query);
    return addQuestions(context, getLearner(input), questionIds);
  });
}
