import { type Skill, type SkillFields, skillsApi } from '@sonbit/contract/career-entries';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/text-field';
import { EditEntryScreen, EntryFormScreen } from './entry-form-screen';
import { SKILLS } from './entry-kinds';
import { EntryListScreen } from './entry-list-screen';
import { useEntryForm } from './use-entry-form';

const EMPTY_FIELDS: SkillFields = { name: '' };

export function SkillsScreen(): ReactNode {
  return <EntryListScreen kind={SKILLS} getRowProps={({ name }) => ({ title: name })} />;
}

export function SkillFormScreen({ entry }: { entry?: Skill }): ReactNode {
  const { t } = useTranslation();
  const form = useEntryForm(skillsApi, entry?.id, entry ?? EMPTY_FIELDS);
  const { control, submitForm } = form;
  return (
    <EntryFormScreen kind={SKILLS} form={form}>
      <TextField
        control={control}
        name="name"
        label={t('career.skills.name')}
        hint={t('career.skills.nameHint')}
        icon={SKILLS.icon}
        autoFocus={!entry}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </EntryFormScreen>
  );
}

export function EditSkillScreen(): ReactNode {
  return <EditEntryScreen kind={SKILLS} form={SkillFormScreen} />;
}
