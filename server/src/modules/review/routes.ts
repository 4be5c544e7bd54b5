import { reviewApi } from '@sonbit/contract/review';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { getLearnerToday } from '../../http/request-headers';
import { addRoute } from '../../http/route';
import { addWrongAnswers, markForReview } from './marks';
import { getReviewSchedule, gradeReviewItem, listDueItems, removeReviewItem } from './queue';

export function registerReviewRoutes(app: FastifyInstance, context: AppContext): void {
  const { db, clock } = context;
  addRoute(app, reviewApi.listDueItems, ({ account, query, request }) =>
    listDueItems(context, account.id, query, getLearnerToday(request, clock)),
  );
  addRoute(app, reviewApi.getSchedule, ({ account, request }) =>
    getReviewSchedule(db, account.id, getLearnerToday(request, clock)),
  );
  addRoute(app, reviewApi.markForReview, ({ account, body, request }) =>
    markForReview(context, account, body, getLearnerToday(request, clock)),
  );
  addRoute(app, reviewApi.gradeItem, ({ account, params, body, request }) =>
    gradeReviewItem(context, account.id, {
      itemId: params.id,
      result: body.result,
      today: getLearnerToday(request, clock),
    }),
  );
  addRoute(app, reviewApi.removeItem, ({ account, params }) => removeReviewItem(db, account.id, params.id));
  addRoute(app, reviewApi.addWrongAnswers, ({ account, params, request }) =>
    addWrongAnswers(context, account, params.id, getLearnerToday(request, clock)),
  );
}
