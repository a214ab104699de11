import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SupportForm } from '../../components/support/SupportForm';
import type { SupportRequest } from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

export function SignedOutSupportScreen({ route }: RouteProps<'SignedOutSupport'>) {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const [sentRequest, setSentRequest] = useState<SupportRequest>();

  if (!sentRequest) {
    return <SupportForm email={route.params.email} isSignedIn={false} onSent={setSentRequest} />;
  }
  return (
    <ScreenFrame
      title={t('title')}
      footer={<Button label={t('form.backToSignIn')} onPress={navigation.popToTop} />}
    >
      <EmptyView
        icon={MailCheck}
        tone="success"
        title={t('form.sent')}
        message={t('form.sentMessage', { email: sentRequest.email })}
      />
    </ScreenFrame>
  );
}
