import { careerApi, type Resume, resumeFieldsSchema } from '@sonbit/contract/career';
import { PREFERRED_SHIFTS } from '@sonbit/contract/career-conditions';
import { careerHomeApi } from '@sonbit/contract/career-home';
import { useQueryClient } from '@tanstack/react-query';
import Banknote from 'lucide-react-native/icons/banknote';
import Briefcase from 'lucide-react-native/icons/briefcase';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormLoader } from '@/components/form-loader';
import { FormScreen } from '@/components/form-screen';
import { Column } from '@/components/layout';
import { Section } from '@/components/section';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { getQueryKey } from '@/lib/api/query-keys';
import { useApiMutation } from '@/lib/api/use-api-mutation';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useFormatter } from '@/lib/format';
import { useEditForm } from '@/lib/use-edit-form';
import { formatSalary, getEmploymentOptions, getRegionOptions } from './condition-labels';

const salaryTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : Number(text.normalize('NFKC').replaceAll(',', ''))))
  .pipe(resumeFieldsSchema.shape.prefMinSalaryKrw);
const formSchema = resumeFieldsSchema.extend({ prefMinSalaryKrw: salaryTextSchema });

function ResumeForm({ resume }: { resume: Resume }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const queryClient = useQueryClient();
  const savedValues = useMemo(
    () => ({ ...resume, prefMinSalaryKrw: String(resume.prefMinSalaryKrw ?? '') }),
    [resume],
  );
  const { control, handleSubmit, isDirty, pickChanges, watch } = useEditForm(formSchema, savedValues);
  const saveResume = useApiMutation(careerApi.updateResume, {
    invalidates: [careerHomeApi.getHome],
    hasInlineError: true,
    onSuccess: (savedResume) => queryClient.setQueryData(getQueryKey(careerApi.getResume, {}), savedResume),
  });
  const salaryKrw = salaryTextSchema.safeParse(watch('prefMinSalaryKrw')).data;
  const noPreferenceOption = { value: null, label: t('jobs.noPreference') };

  return (
    <FormScreen
      title={t('career.resume.edit')}
      parentHref="/resume"
      submitLabel={t('common.save')}
      mutation={saveResume}
      isDirty={isDirty}
      onSubmit={handleSubmit((values) => saveResume.mutate({ body: pickChanges(values) }))}
    >
      <TextField
        control={control}
        name="summary"
        label={t('career.resume.summary')}
        placeholder={t('career.resume.summaryHint')}
        multiline
      />
      <Section title={t('career.resume.conditions')}>
        <Column gap="lg">
          <SelectField
            control={control}
            name="prefRegion"
            variant="sheet"
            label={t('jobs.region')}
            icon={MapPin}
            options={[noPreferenceOption, ...getRegionOptions()]}
          />
          <SelectField
            control={control}
            name="prefEmployment"
            variant="sheet"
            label={t('jobs.employment')}
            icon={Briefcase}
            options={[noPreferenceOption, ...getEmploymentOptions()]}
          />
          <SelectField
            control={control}
            name="prefShift"
            variant="segments"
            label={t('jobs.shift')}
            options={PREFERRED_SHIFTS.map((value) => ({ value, label: t(`jobs.shifts.${value}`) }))}
          />
          <TextField
            control={control}
            name="prefMinSalaryKrw"
            label={t('career.resume.minSalary')}
            hint={salaryKrw ? formatSalary(formatter, salaryKrw) : t('career.resume.minSalaryHint')}
            icon={Banknote}
            inputMode="numeric"
          />
        </Column>
      </Section>
    </FormScreen>
  );
}

export function EditResumeScreen(): ReactNode {
  const { t } = useTranslation();
  const resumeQuery = useApiQuery(careerApi.getResume, {});
  return (
    <FormLoader title={t('career.resume.edit')} parentHref="/resume" query={resumeQuery}>
      {(resume) => <ResumeForm resume={resume} />}
    </FormLoader>
  );
}
