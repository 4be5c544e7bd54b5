import {
  type Qualification,
  type QualificationFields,
  qualificationsApi,
} from '@sonbit/contract/career-entries';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/date-field';
import { TextField } from '@/components/text-field';
import { FileField } from '@/features/files/upload/file-field';
import { getServiceToday } from '@/lib/clock';
import { useFormatter } from '@/lib/format';
import { EditEntryScreen, EntryFormScreen } from './entry-form-screen';
import { QUALIFICATIONS } from './entry-kinds';
import { EntryListScreen } from './entry-list-screen';
import { formatMonth } from './format-period';
import { useEntryForm } from './use-entry-form';
import { VERIFY_STATUS_STYLES, VerifyStatusCard, VerifyStatusPill } from './verify-status';

const EMPTY_FIELDS: QualificationFields = { name: '', issuer: '', issuedOn: '', proofUrl: null };

export function QualificationsScreen(): ReactNode {
  const formatter = useFormatter();
  return (
    <EntryListScreen
      kind={QUALIFICATIONS}
      getRowProps={({ name, issuer, issuedOn, verifyStatus }) => ({
        ...VERIFY_STATUS_STYLES[verifyStatus],
        title: name,
        caption: `${issuer}\n${formatMonth(formatter, issuedOn)}`,
        pill: <VerifyStatusPill status={verifyStatus} />,
      })}
    />
  );
}

export function QualificationFormScreen({ entry }: { entry?: Qualification }): ReactNode {
  const { t } = useTranslation();
  const form = useEntryForm(qualificationsApi, entry?.id, entry ?? EMPTY_FIELDS);
  const { control, saveMutation } = form;
  return (
    <EntryFormScreen kind={QUALIFICATIONS} form={form}>
      {entry && <VerifyStatusCard qualification={entry} />}
      <TextField
        control={control}
        name="name"
        label={t('career.qualifications.name')}
        icon={QUALIFICATIONS.icon}
      />
      <TextField control={control} name="issuer" label={t('career.qualifications.issuer')} icon={Landmark} />
      <DateField
        control={control}
        name="issuedOn"
        label={t('career.qualifications.issuedOn')}
        maxDate={getServiceToday()}
      />
      <FileField
        label={t('career.qualifications.proof')}
        hint={`${t('files.limits')}\n${t('career.qualifications.proofHint')}`}
        savedFile={entry?.proof}
        {...saveMutation.fileControl}
      />
    </EntryFormScreen>
  );
}

export function EditQualificationScreen(): ReactNode {
  return <EditEntryScreen kind={QUALIFICATIONS} form={QualificationFormScreen} />;
}
