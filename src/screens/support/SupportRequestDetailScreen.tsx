import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Divider } from '../../components/common/Divider';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SupportRequestSummary } from '../../components/support/SupportRequestSummary';
import { SupportThread } from '../../components/support/SupportThread';
import { useSupportRequest } from '../../lib/api/support';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

export function SupportRequestDetailScreen({ route }: RouteProps<'SupportRequestDetail'>) {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const query = useSupportRequest(route.params.requestId);
  const isAwaitingReply = query.data?.status === 'open' && query.data.replies.length === 0;
  const footer = query.data && !isAwaitingReply && (
    <Button
      label={t('thread.writeAgain')}
      variant="outline"
      onPress={() => navigation.popTo('Support')}
    />
  );

  return (
    <ScreenFrame title={t('thread.title')} onRefresh={query.refetch} footer={footer}>
      <QueryBoundary query={query}>
        {request => (
          <>
            <OfflineBanner />
            <SupportRequestSummary request={request} />
            <Divider />
            <SupportThread request={request} viewer="sender" />
            {isAwaitingReply && <Banner icon={Clock} message={t('thread.waiting')} />}
          </>
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
