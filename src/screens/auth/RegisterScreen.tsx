import Stamp from 'lucide-react-native/icons/stamp';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '../../components/auth/NewPasswordField';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FormFooter } from '../../components/form/FormFooter';
import { FormIntro } from '../../components/form/FormIntro';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import { useRegisterMutation, type Registration } from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/sessionThunks';

export function RegisterScreen({ route }: RouteProps<'Register'>) {
  const { email = '', referralCode = '' } = route.params ?? {};
  const { t } = useTranslation(['auth', 'profile']);
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const [register] = useRegisterMutation();
  // The age gate precedes this screen.
  const form = useForm<Registration>({
    defaultValues: { displayName: '', email, password: '', referralCode, birthYearConfirmed: true },
  });

  // An invite link can arrive while the form is open.
  useEffect(() => form.setValue('referralCode', referralCode), [form, referralCode]);

  async function createAccount(registration: Registration) {
    const session = await register({ body: registration }).unwrap();
    await dispatch(startSession(session));
  }

  const submission = useFormSubmit(form, createAccount, { email_taken: 'email' });
  const resetAction = {
    label: t('resetPassword'),
    onPress: () => navigation.navigate('ResetPassword', { email: form.getValues('email').trim() }),
  };

  return (
    <ScreenFrame
      title={t('register.title')}
      footer={<FormFooter submission={submission} label={t('register.submit')} />}
    >
      <FormIntro icon={Stamp} message={t('register.message')} />
      <FormTextField
        form={form}
        name="displayName"
        label={t('register.displayName')}
        hint={t('register.displayNameHint')}
        constraints={constraints.DisplayName}
        autoCapitalize="words"
        autoComplete="nickname"
        nextField="email"
      />
      <FormTextField
        form={form}
        name="email"
        label={t('email')}
        constraints={constraints.Email}
        nextField="password"
        {...inputPresets.email}
      />
      {form.formState.errors.email?.type === 'email_taken' && (
        <Banner tone="primary" message={t('register.emailTaken')} action={resetAction} />
      )}
      <NewPasswordField
        form={form}
        name="password"
        label={t('password')}
        nextField="referralCode"
      />
      <FormTextField
        form={form}
        name="referralCode"
        label={t('register.referralCode')}
        hint={t('register.referralCodeHint')}
        isOptional
        constraints={constraints.Registration.referralCode}
        onSubmitEditing={submission.submit}
        {...inputPresets.code}
      />
      <Button
        label={t('profile:privacy')}
        variant="text"
        size="small"
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </ScreenFrame>
  );
}
