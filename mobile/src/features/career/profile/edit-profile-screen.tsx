import {
  careerApi,
  type Profile,
  type ProfileFields,
  profileFieldsSchema,
  VISIBILITY_LEVELS,
} from '@sonbit/contract/career';
import { careerHomeApi } from '@sonbit/contract/career-home';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Eye from 'lucide-react-native/icons/eye';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormLoader } from '@/components/form-loader';
import { FormScreen } from '@/components/form-screen';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { useImageUri } from '@/features/files/queries';
import { type UploadMutation, useUploadMutation } from '@/features/files/upload/use-upload-mutation';
import { getQueryKey } from '@/lib/api/query-keys';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount } from '@/lib/session/session-store';
import { useDisclosure } from '@/lib/use-disclosure';
import { useEditForm } from '@/lib/use-edit-form';
import { PhotoField } from './photo-field';
import { ProfilePreviewSheet } from './profile-preview-sheet';
import { VISIBILITY_ICONS } from './visibility-icons';

function useSaveProfile(): UploadMutation<Partial<ProfileFields>, Profile> {
  const session = useSession();
  const account = useAccount();
  return useUploadMutation({
    save: (changes: Partial<ProfileFields>, photoUrl) =>
      session.api.call(careerApi.updateProfile, { body: { ...changes, photoUrl } }),
    invalidates: [careerHomeApi.getHome],
    onSuccess(profile) {
      session.queryClient.setQueryData(getQueryKey(careerApi.getProfile, {}), profile);
      setSessionAccount(session, { ...account, displayName: profile.displayName });
    },
  });
}

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, isDirty, pickChanges, watch } = useEditForm(profileFieldsSchema, profile);
  const saveProfile = useSaveProfile();
  const previewSheet = useDisclosure();
  const { displayName, headline, visibility } = watch();
  const { fileControl, hasFileChange } = saveProfile;
  const savedPhotoUri = useImageUri(profile.photoUrl);
  const photoUri = hasFileChange ? fileControl.change?.uri : savedPhotoUri;
  const visibilityOptions = VISIBILITY_LEVELS.map((value) => ({
    value,
    icon: VISIBILITY_ICONS[value],
    label: t(`career.visibility.${value}.label`),
    caption: t(`career.visibility.${value}.hint`),
  }));

  return (
    <FormScreen
      title={t('career.profile.edit')}
      parentHref="/career"
      submitLabel={t('common.save')}
      mutation={saveProfile}
      isDirty={isDirty || hasFileChange}
      onSubmit={handleSubmit((values) => saveProfile.mutate(pickChanges(values)))}
    >
      <PhotoField displayName={displayName} photoUri={photoUri} {...fileControl} />
      <TextField
        control={control}
        name="displayName"
        label={t('auth.name')}
        icon={User}
        autoComplete="name"
      />
      <TextField
        control={control}
        name="headline"
        label={t('career.profile.headline')}
        placeholder={t('career.profile.headlineExample')}
        icon={Briefcase}
      />
      <SelectField
        control={control}
        name="visibility"
        variant="list"
        label={t('career.profile.visibility')}
        hint={t('career.profile.visibilityHint')}
        options={visibilityOptions}
      />
      <Button
        variant="secondary"
        icon={Eye}
        label={t('career.profile.preview')}
        onPress={previewSheet.open}
      />
      {previewSheet.isOpen && (
        <ProfilePreviewSheet
          displayName={displayName}
          headline={headline}
          photoUri={photoUri}
          visibility={visibility}
          onClose={previewSheet.close}
        />
      )}
    </FormScreen>
  );
}

export function EditProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const profileQuery = useApiQuery(careerApi.getProfile, {});
  return (
    <FormLoader title={t('career.profile.edit')} parentHref="/career" query={profileQuery}>
      {(profile) => <ProfileForm profile={profile} />}
    </FormLoader>
  );
}
