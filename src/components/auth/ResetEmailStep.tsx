import KeyRound from 'lucide-react-native/icons/key-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { constraints } from '../../lib/api/generated/constraints';
import { useRequestPasswordResetMutation } from '../../lib/api/generated/endpoints';
import { Button } from '../common/Button';
import { ScreenFrame } from '../common/ScreenFrame';
import { FormFooter } from '../form/FormFooter';
import { FormIntro } from '../form/FormIntro';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';

interface ResetEmailStepProps {
  initialEmail: string;
  onContinue(email: string): void;
}

export function ResetEmailStep({ initialEmail, onContinue }: ResetEmailStepProps) {
  const { t } = useTranslation('auth');
  const [requestPasswordReset] = useRequestPasswordResetMutation();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const submission = useFormSubmit(
    form,
    async ({ email }) => {
      await requestPasswordReset({ body: { email } }).unwrap();
      onContinue(email);
    },
    { unknown_email: 'email' },
  );

  return (
    <ScreenFrame
      title={t('resetPassword')}
      footer={<FormFooter submission={submission} label={t('reset.sendCode')} />}
    >
      <FormIntro
        icon={KeyRound}
        title={t('reset.requestTitle')}
        message={t('reset.requestMessage')}
      />
      <FormTextField
        form={form}
        name="email"
        label={t('email')}
        constraints={constraints.Email}
        onSubmitEditing={submission.submit}
        {...inputPresets.email}
      />
      <Button
        label={t('reset.haveCode')}
        variant="text"
        size="small"
        onPress={form.handleSubmit(({ email }) => onContinue(email))}
      />
    </ScreenFrame>
  );
}
