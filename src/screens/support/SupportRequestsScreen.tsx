import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { EmptyView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SupportRequestRow } from '../../components/support/SupportRequestRow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

export function SupportRequestsScreen() {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const query = usePagedQuery(api.endpoints.listSupportRequests, {});
  return (
    <ScreenFrame title={t('requests.title')} layout="fixed">
      {query.data && <OfflineBanner />}
      <QueryList
        query={query}
        items={query.data?.items}
        renderItem={request => <SupportRequestRow request={request} viewer="sender" />}
        emptyView={
          <EmptyView
            icon={Inbox}
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
            action={{ label: t('requests.write'), onPress: () => navigation.popTo('Support') }}
          />
        }
      />
    </ScreenFrame>
  );
}
