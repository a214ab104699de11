import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useToast } from '../../components/common/ToastProvider';
import { FormFooter } from '../../components/form/FormFooter';
import { FormTextField } from '../../components/form/FormTextField';
import { AvatarPicker, type AvatarChange } from '../../components/profile/AvatarPicker';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import { useUpdateMeMutation, useUploadMediaMutation } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';

export function EditProfileScreen() {
  const { t } = useTranslation(['profile', 'auth', 'common']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { files } = useServices();
  const user = useCurrentUser();
  const [uploadMedia] = useUploadMediaMutation();
  const [updateMe] = useUpdateMeMutation();
  const [avatarChange, setAvatarChange] = useState<AvatarChange>('unchanged');
  const form = useForm({ defaultValues: { displayName: user.displayName } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty || avatarChange !== 'unchanged');

  async function resolveAvatarUrl() {
    if (avatarChange === 'unchanged') {
      return undefined;
    }
    if (avatarChange === 'removed') {
      return '';
    }
    const file = await files.toFormDataPart(avatarChange);
    return (await uploadMedia({ body: { file } }).unwrap()).url;
  }

  const submission = useFormSubmit(form, async ({ displayName }) => {
    await updateMe({ body: { displayName, avatarUrl: await resolveAvatarUrl() } }).unwrap();
    showToast({ message: t('edit.saved') });
    allowLeaving();
    navigation.goBack();
  });

  return (
    <ScreenFrame
      title={t('edit.title')}
      leading="close"
      footer={<FormFooter submission={submission} label={t('common:actions.save')} />}
    >
      <AvatarPicker user={user} value={avatarChange} onChange={setAvatarChange} />
      <FormTextField
        form={form}
        name="displayName"
        label={t('auth:register.displayName')}
        hint={t('auth:register.displayNameHint')}
        constraints={constraints.DisplayName}
        autoCapitalize="words"
        autoComplete="nickname"
        onSubmitEditing={submission.submit}
      />
    </ScreenFrame>
  );
}
