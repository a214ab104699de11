import MailCheck from 'lucide-react-native/icons/mail-check';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import {
  useConfirmPasswordResetMutation,
  useRequestPasswordResetMutation,
} from '../../lib/api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { startSession } from '../../store/sessionThunks';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { ScreenFrame } from '../common/ScreenFrame';
import { useToast } from '../common/ToastProvider';
import { FormFooter } from '../form/FormFooter';
import { FormIntro } from '../form/FormIntro';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';
import { NewPasswordField } from './NewPasswordField';

interface ResetCodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function ResetCodeStep({ email, onChangeEmail }: ResetCodeStepProps) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const [confirmPasswordReset] = useConfirmPasswordResetMutation();
  const form = useForm({ defaultValues: { code: '', password: '' } });

  const submission = useFormSubmit(
    form,
    async values => {
      const session = await confirmPasswordReset({ body: { email, ...values } }).unwrap();
      await dispatch(startSession(session));
      showToast({ message: t('passwordChanged') });
    },
    { wrong_reset_code: 'code', reset_code_expired: 'code' },
  );
  const [resendCode, isResending] = useAsyncAction(async () => {
    await requestPasswordReset({ body: { email } }).unwrap();
    form.resetField('code');
    showToast({ message: t('reset.resent') });
  });

  return (
    <ScreenFrame
      title={t('resetPassword')}
      footer={<FormFooter submission={submission} label={t('reset.submit')} />}
    >
      <FormIntro
        icon={MailCheck}
        title={t('reset.confirmTitle')}
        message={t('reset.confirmMessage', { email })}
      />
      <FormTextField
        form={form}
        name="code"
        label={t('reset.code')}
        hint={t('reset.codeHint')}
        constraints={constraints.PasswordResetConfirmation.code}
        nextField="password"
        {...inputPresets.code}
        autoComplete="one-time-code"
      />
      <NewPasswordField
        form={form}
        name="password"
        label={t('newPassword')}
        onSubmitEditing={submission.submit}
      />
      <Row justify="space-around" wrap>
        <Button
          label={t('reset.resend')}
          variant="text"
          size="small"
          isBusy={isResending}
          onPress={resendCode}
        />
        <Button
          label={t('reset.changeEmail')}
          variant="text"
          size="small"
          onPress={onChangeEmail}
        />
      </Row>
    </ScreenFrame>
  );
}
