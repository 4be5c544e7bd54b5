import { courseDownloadApi } from '@sonbit/contract/course-download';
import { learningApi } from '@sonbit/contract/learning';
import { searchApi } from '@sonbit/contract/lesson-search';
import { videoApi } from '@sonbit/contract/video';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { getLearnerToday } from '../../http/request-headers';
import { addRoute } from '../../http/route';
import { getSubtitles } from '../catalog/subtitles';
import { registerCertificateRoutes } from './certificate-routes';
import { getCourseManifest } from './course-manifest';
import { getCourse, listCourses } from './courses';
import { getCardPage } from './decks';
import { listHistory } from './history';
import { getLearnHome } from './home';
import { saveLessonProgress } from './lesson-progress';
import { getMaterial, listMaterials } from './materials';
import { listSearchResults } from './search';
import { getStudyProgress } from './study-progress';
import { recordStudyTime } from './study-time';

export function registerLearningRoutes(app: FastifyInstance, context: AppContext): void {
  registerCertificateRoutes(app, context);
  const { db, clock } = context;
  addRoute(app, learningApi.getHome, ({ account, request }) =>
    getLearnHome(context, account, getLearnerToday(request, clock)),
  );
  addRoute(app, learningApi.listMaterials, ({ account, query }) => listMaterials(context, account, query));
  addRoute(app, learningApi.getMaterial, ({ account, params, query, sessionId }) =>
    getMaterial(context, account, params.id, sessionId, query),
  );
  addRoute(app, learningApi.getCardPage, ({ account, params, query }) =>
    getCardPage(context, account, params.id, query.offset),
  );
  addRoute(app, searchApi.listResults, ({ account, query }) => listSearchResults(db, account, query));
  addRoute(app, videoApi.getSubtitles, ({ account, params }) => getSubtitles(db, account, params.id));
  addRoute(app, learningApi.saveProgress, ({ account, params, body }) =>
    saveLessonProgress(context, account, params.id, body),
  );
  addRoute(app, learningApi.listCourses, ({ account, query }) => listCourses(context, account, query));
  addRoute(app, learningApi.getCourse, ({ account, params }) => getCourse(context, account, params.id));
  addRoute(app, courseDownloadApi.getManifest, ({ account, params }) =>
    getCourseManifest(context, account, params.id),
  );
  addRoute(app, learningApi.reportStudyTime, ({ account, body, request }) =>
    recordStudyTime(context, account, body, getLearnerToday(request, clock)),
  );
  addRoute(app, learningApi.getStudyProgress, ({ account, request }) =>
    getStudyProgress(context, account, getLearnerToday(request, clock)),
  );
  addRoute(app, learningApi.listHistory, ({ account, query }) => listHistory(context, account.id, query));
}
