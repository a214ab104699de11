import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { useToast } from '../../components/common/ToastProvider';
import { SupportForm } from '../../components/support/SupportForm';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { SupportRequest } from '../../lib/api/generated/endpoints';
import { cacheSupportRequest } from '../../lib/api/support';
import { useAppNavigation } from '../../navigation/appNavigation';
import { useAppDispatch } from '../../store/hooks';

export function SupportScreen() {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { email } = useCurrentUser();

  function showSentRequest(request: SupportRequest) {
    dispatch(cacheSupportRequest(request));
    showToast({ message: t('form.sent') });
    navigation.replace('SupportRequestDetail', { requestId: request.id });
  }

  return (
    <SupportForm email={email} isSignedIn onSent={showSentRequest}>
      <ListGroup>
        <ListRow
          icon={Inbox}
          title={t('requests.title')}
          description={t('requests.description')}
          onPress={() => navigation.navigate('SupportRequests')}
        />
      </ListGroup>
    </SupportForm>
  );
}
