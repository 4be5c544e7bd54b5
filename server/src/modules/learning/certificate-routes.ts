import { certificatesApi } from '@sonbit/contract/certificates';
import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../../context';
import { addRoute } from '../../http/route';
import { getCertificate, listCertificates, updateCertificate } from '../certificates/certificates';
import { closeExpiredAttempts } from '../exams/attempt-reads';

/** These are outside the certificates module, whose layer is below that of exams. */
export function registerCertificateRoutes(app: FastifyInstance, { db, clock }: AppContext): void {
  addRoute(app, certificatesApi.listCertificates, async ({ account, query }) => {
    await closeExpiredAttempts(db, [account.id], clock.now());
    return listCertificates(db, account.id, query);
  });
  addRoute(app, certificatesApi.getCertificate, ({ account, params }) =>
    getCertificate(db, account.id, params.id),
  );
  addRoute(app, certificatesApi.updateCertificate, ({ account, params, body }) =>
    updateCertificate(db, account.id, params.id, body),
  );
}
