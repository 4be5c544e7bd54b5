import { adminApi } from '@sonbit/contract/admin';
import type { ReportFileFormat } from '@sonbit/contract/admin-reports';
import { getServiceDate } from '@sonbit/contract/dates';
import contentDisposition from 'content-disposition';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRawRoute } from '../../http/route';
import { toActor } from '../../modules/auth/actor';
import { sendStream } from '../../modules/files/downloads';
import { exportReport, getReportPage } from '../services/reports';

const CONTENT_TYPES: Record<ReportFileFormat, string> = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export function addReportRoute(app: FastifyInstance, context: AppContext): void {
  addRawRoute(app, adminApi.getReport, async ({ account, params: { kind }, query }, reply) => {
    const { format, cursor, limit, ...filters } = query;
    const actor = toActor(account);
    if (format === 'json')
      return reply.send(await getReportPage(context, actor, { kind, filters, cursor, limit }));

    const content = await exportReport(context, actor, { kind, filters, format });
    const fileName = `${kind}-${getServiceDate(context.clock.now())}.${format}`;
    reply.type(CONTENT_TYPES[format]).header('Content-Disposition', contentDisposition(fileName));
    return sendStream(reply, content);
  });
}
