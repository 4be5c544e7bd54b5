import type { Certificate } from '@sonbit/contract/certificates';
import { getServiceDate } from '@sonbit/contract/dates';
import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format';

/** All that a certificate says, in one language. The screen and the PDF both draw this. */
export interface CertificateText {
  heading: string;
  holderName: string;
  title: string;
  fields: { label: string; value: string }[];
  disclaimer: string;
}

/** The date in Seoul, so that a certificate reads the same in every time zone. */
export function formatEarnedDate({ formatDateWith }: Formatter, earnedAt: string): string {
  return formatDateWith(getServiceDate(new Date(earnedAt)), {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}

function formatTimeSpent(t: TFunction, seconds: number): string {
  if (seconds < 60) return t('certificates.duration.seconds', { seconds });
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.minutes', { count: minutes });
  if (minutes === 0) return t('certificates.duration.hours', { hours });
  return t('certificates.duration.hoursAndMinutes', { hours, minutes });
}

export function buildCertificateText(
  t: TFunction,
  formatter: Formatter,
  certificate: Certificate,
): CertificateText {
  const { kind, holderName, title, earnedAt, durationSec, score, issuer, number } = certificate;
  const fields: CertificateText['fields'] = [
    { label: t(`certificates.kinds.${kind}.date`), value: formatEarnedDate(formatter, earnedAt) },
  ];
  if (durationSec !== null)
    fields.push({ label: t(`certificates.kinds.${kind}.duration`), value: formatTimeSpent(t, durationSec) });
  if (score !== null) fields.push({ label: t('certificates.score'), value: String(score) });
  fields.push(
    { label: t('certificates.issuer'), value: issuer },
    { label: t('certificates.number'), value: number },
  );
  return {
    heading: t(`certificates.kinds.${kind}.heading`),
    holderName,
    title,
    fields,
    disclaimer: t('certificates.disclaimer'),
  };
}
