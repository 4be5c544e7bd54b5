import { staffCardApi } from '@sonbit/contract/staff-card';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { getStaffCard } from './cards';

export function registerStaffCardRoutes(app: FastifyInstance, context: AppContext): void {
  addRoute(app, staffCardApi.getCard, ({ account }) => getStaffCard(context, account.id));
}
