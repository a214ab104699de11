import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import type { SupportRequest } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { Avatar } from '../common/Avatar';
import { DetailRow } from '../common/DetailRow';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

export function SupportSenderDetails({ request }: { request: SupportRequest }) {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const { userId, displayName, email, appVersion } = request;
  return (
    <ListGroup>
      {userId && displayName ? (
        <ListRow
          leading={<Avatar name={displayName} />}
          title={displayName}
          description={email}
          onPress={() => navigation.navigate('AdminPerson', { userId })}
        />
      ) : (
        <ListRow icon={Mail} title={email} description={t('inbox.signedOut')} />
      )}
      <DetailRow label={t('inbox.appVersion')} value={appVersion} />
    </ListGroup>
  );
}
