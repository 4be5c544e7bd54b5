import { type Certificate, certificatesApi } from '@sonbit/contract/certificates';
import type { ScreenContext, ScreenSpec } from './catalog';

function buildCertificatePath(kind: Certificate['kind']) {
  return async ({ api }: Pick<ScreenContext, 'api'>) => {
    const { items } = await api.call(certificatesApi.listCertificates);
    return `/certificates/${items.find((certificate) => certificate.kind === kind)?.id}`;
  };
}

export default [
  { name: 'certificate', login: 'member', path: buildCertificatePath('course') },
  {
    name: 'certificate-attendance',
    login: 'member',
    path: buildCertificatePath('session'),
    repeatsLayout: true,
  },
  { name: 'certificate-staff', login: 'staff', path: buildCertificatePath('course'), repeatsLayout: true },
  { name: 'certificates', login: 'member', path: '/certificates', repeatsLayout: true },
  { name: 'certificates-empty', login: 'newMember', path: '/certificates', repeatsLayout: true },
] satisfies ScreenSpec[];
