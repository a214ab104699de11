import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Logo } from '../../components/artwork/Logo';
import { StampBackdrop } from '../../components/auth/StampBackdrop';
import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/common/Layout';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Surface } from '../../components/common/Surface';
import { FormFooter } from '../../components/form/FormFooter';
import { FormTextField } from '../../components/form/FormTextField';
import { inputPresets } from '../../components/form/inputPresets';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import { useLogInMutation, type Credentials } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSessionStatus } from '../../store/sessionSlice';
import { startSession } from '../../store/sessionThunks';
import { spacing } from '../../styles/metrics';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(selectSessionStatus) === 'expired';
  const [logIn] = useLogInMutation();
  const form = useForm<Credentials>({ defaultValues: { email: '', password: '' } });

  async function signIn(credentials: Credentials) {
    const session = await logIn({ body: credentials }).unwrap();
    await dispatch(startSession(session));
  }

  const submission = useFormSubmit(form, signIn, {
    unknown_email: 'email',
    wrong_password: 'password',
  });

  function navigateWithEmail(routeName: 'Register' | 'ResetPassword' | 'SignedOutSupport') {
    navigation.navigate(routeName, { email: form.getValues('email').trim() });
  }

  return (
    <ScreenFrame footer={<FormFooter submission={submission} label={t('signIn.submit')} />}>
      <Surface variant="brand" gap="xs" style={styles.hero}>
        <StampBackdrop stampSize={110} />
        <Logo size={72} />
        <AppText variant="title" role="heading">
          {t('signIn.title')}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" align="center">
          {t('signIn.subtitle')}
        </AppText>
      </Surface>
      {isSessionExpired && <Banner message={t('signIn.sessionExpired')} />}
      <FormTextField
        form={form}
        name="email"
        label={t('email')}
        constraints={constraints.Email}
        nextField="password"
        {...inputPresets.email}
      />
      <FormTextField
        form={form}
        name="password"
        label={t('password')}
        onSubmitEditing={submission.submit}
        {...inputPresets.currentPassword}
      />
      <Row justify="space-between" wrap style={styles.links}>
        <Button
          label={t('signIn.forgotPassword')}
          variant="text"
          size="small"
          onPress={() => navigateWithEmail('ResetPassword')}
        />
        <Button
          label={t('signIn.support')}
          variant="text"
          size="small"
          onPress={() => navigateWithEmail('SignedOutSupport')}
        />
      </Row>
      <Button
        label={t('register.submit')}
        variant="outline"
        onPress={() => navigateWithEmail('Register')}
        style={styles.registerButton}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', marginTop: spacing.sm },
  links: { margin: -spacing.sm },
  registerButton: { marginTop: 'auto', marginBottom: -spacing.md },
});
