import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIdempotentBody } from '../../hooks/useIdempotentBody';
import { constraints } from '../../lib/api/generated/constraints';
import {
  useCreateSupportRequestMutation,
  type SupportRequest,
  type SupportTopic,
} from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenFrame } from '../common/ScreenFrame';
import { FormFooter } from '../form/FormFooter';
import { FormIntro } from '../form/FormIntro';
import { FormTextField } from '../form/FormTextField';
import { inputPresets } from '../form/inputPresets';
import { RadioChipsField } from '../form/RadioChipsField';

interface SupportFormProps {
  /** Signed out, the user can edit it. */
  email: string;
  isSignedIn: boolean;
  onSent(request: SupportRequest): void;
  /** Shown under the fields. */
  children?: ReactNode;
}

interface SupportFormValues {
  email: string;
  topic: SupportTopic;
  message: string;
}

export function SupportForm({ email, isSignedIn, onSent, children }: SupportFormProps) {
  const { t } = useTranslation(['support', 'auth']);
  const { appVersion } = useServices().configuration;
  const [createSupportRequest] = useCreateSupportRequestMutation();
  const addClientId = useIdempotentBody();
  const form = useForm<SupportFormValues>({
    defaultValues: { email, topic: isSignedIn ? 'other' : 'login', message: '' },
  });
  const { field: topicField } = useController({ control: form.control, name: 'topic' });
  const allowLeaving = useDiscardGuard(Boolean(form.formState.dirtyFields.message));

  const submission = useFormSubmit(form, async values => {
    const request = await createSupportRequest({
      body: addClientId({ ...values, appVersion }),
    }).unwrap();
    allowLeaving();
    onSent(request);
  });

  return (
    <ScreenFrame
      title={t('title')}
      footer={<FormFooter submission={submission} label={t('form.submit')} icon={Send} />}
    >
      <OfflineBanner message={t('form.offline')} />
      <FormIntro
        icon={LifeBuoy}
        title={t('form.heading')}
        message={isSignedIn ? t('form.signedInMessage', { email }) : t('form.signedOutMessage')}
      />
      <RadioChipsField
        label={t('form.topic')}
        options={constraints.SupportTopic.enum.map(value => ({
          value,
          label: t(`topics.${value}`),
        }))}
        value={topicField.value}
        onChange={topicField.onChange}
      />
      {!isSignedIn && (
        <FormTextField
          form={form}
          name="email"
          label={t('auth:email')}
          constraints={constraints.Email}
          nextField="message"
          {...inputPresets.email}
        />
      )}
      <FormTextField
        form={form}
        name="message"
        label={t('form.message')}
        hint={t('form.versionHint', { version: appVersion })}
        constraints={constraints.SupportMessage}
        multiline
      />
      {children}
    </ScreenFrame>
  );
}
