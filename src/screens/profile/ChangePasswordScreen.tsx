import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useToast } from '../../components/common/ToastProvider';
import { FormFooter } from '../../components/form/FormFooter';
import { FormIntro } from '../../components/form/FormIntro';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useChangePasswordMutation, type PasswordChange } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

export function ChangePasswordScreen() {
  const { t } = useTranslation(['account', 'auth']);
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm<PasswordChange>({ defaultValues: { currentPassword: '', newPassword: '' } });

  async function savePassword(change: PasswordChange) {
    await changePassword({ body: change }).unwrap();
    showToast({ message: t('auth:passwordChanged') });
    navigation.goBack();
  }

  const submission = useFormSubmit(form, savePassword, { wrong_password: 'currentPassword' });
  return (
    <ScreenFrame
      title={t('changePassword.title')}
      footer={<FormFooter submission={submission} label={t('changePassword.submit')} />}
    >
      <FormIntro icon={KeyRound} message={t('changePassword.message')} />
      <FormTextField
        form={form}
        name="currentPassword"
        label={t('changePassword.currentPassword')}
        nextField="newPassword"
        {...inputPresets.currentPassword}
      />
      <NewPasswordField
        form={form}
        name="newPassword"
        label={t('auth:newPassword')}
        onSubmitEditing={submission.submit}
      />
    </ScreenFrame>
  );
}
