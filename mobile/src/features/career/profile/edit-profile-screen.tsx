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
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FormLoader } from '@/components/form-loader';
import { FormScreen } from '@/components/form-screen';
import { SelectField } from '@/components/select-field';
import { TextField } from '@/components/text-field';
import { useImageUri } from '@/features/files/queries';
import type { PreparedUpload } from '@/features/files/upload/prepare-upload';
import { type UploadMutation, useUploadMutation } from '@/features/files/upload/use-upload-mutation';
import { getQueryKey } from '@/lib/api/query-keys';
import { useApiQuery } from '@/lib/api/use-api-query';
import { useAccount, useSession } from '@/lib/session/session-provider';
import { setSessionAccount } from '@/lib/session/session-store';
import { useDisclosure } from '@/lib/use-disclosure';
import { useEditForm } from '../use-edit-form';
import { PhotoField } from './photo-field';
import { ProfilePreviewSheet } from './profile-preview-sheet';
import { VISIBILITY_ICONS } from './visibility-icons';

function useSaveProfile(): UploadMutation<ProfileFields, Profile> {
  const session = useSession();
  const account = useAccount();
  return useUploadMutation({
    save: (values: ProfileFields, uploadUrl) =>
      session.api.call(careerApi.updateProfile, {
        body: { ...values, photoUrl: uploadUrl ?? values.photoUrl },
      }),
    invalidates: [careerHomeApi.getHome],
    onSuccess(profile) {
      session.queryClient.setQueryData(getQueryKey(careerApi.getProfile, {}), profile);
      setSessionAccount(session, { ...account, displayName: profile.displayName });
    },
  });
}

function ProfileForm({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit, isDirty, setValue, watch } = useEditForm(profileFieldsSchema, profile);
  const saveProfile = useSaveProfile();
  const previewSheet = useDisclosure();
  const [upload, setUpload] = useState<PreparedUpload | null>(null);
  const { displayName, headline, visibility, photoUrl } = watch();
  const savedPhotoUri = useImageUri(photoUrl);
  const photoUri = upload?.uri ?? savedPhotoUri;
  const visibilityOptions = VISIBILITY_LEVELS.map((value) => ({
    value,
    icon: VISIBILITY_ICONS[value],
    label: t(`career.visibility.${value}.label`),
    caption: t(`career.visibility.${value}.hint`),
  }));

  function changePhoto(pickedUpload: PreparedUpload | null): void {
    setUpload(pickedUpload);
    setValue('photoUrl', null, { shouldDirty: true });
    // The last error may be about the photo that was just replaced.
    saveProfile.reset();
  }

  return (
    <FormScreen
      title={t('career.profile.edit')}
      parentHref="/career"
      submitLabel={t('common.save')}
      mutation={saveProfile}
      isDirty={isDirty || upload !== null}
      onSubmit={handleSubmit((values) => saveProfile.mutate({ values, upload }))}
    >
      <PhotoField
        displayName={displayName}
        photoUri={photoUri}
        uploadProgress={saveProfile.uploadProgress}
        onChange={changePhoto}
      />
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
