import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SectionHeading } from '../../components/common/SectionHeading';
import { Skeleton } from '../../components/common/Skeleton';
import { InviteHero } from '../../components/invite/InviteHero';
import { ReferralResults } from '../../components/invite/ReferralResults';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useGetReferralsQuery } from '../../lib/api/generated/endpoints';
import { useServices } from '../../services/ServicesContext';

export function InviteScreen() {
  const { t } = useTranslation('invite');
  const { configuration, share } = useServices();
  const { referralCode } = useCurrentUser();
  const query = useGetReferralsQuery();

  const [shareInvite] = useAsyncAction(() => {
    // The API's own address serves the invite page too, so sharing needs no connection.
    const url = query.data?.inviteUrl ?? `${configuration.apiUrl}/invite/${referralCode}`;
    return share.openShareSheet({ message: t('shareMessage', { code: referralCode, url }) });
  });

  return (
    <ScreenFrame
      title={t('title')}
      onRefresh={query.refetch}
      footer={<Button label={t('share')} icon={Share2} onPress={shareInvite} />}
    >
      <OfflineBanner />
      <InviteHero referralCode={referralCode} pointsPerReferral={query.data?.pointsPerReferral} />
      <Column gap="sm">
        <SectionHeading title={t('results')} />
        <QueryBoundary query={query} skeleton={<Skeleton rowCount={1} />}>
          {summary => <ReferralResults summary={summary} />}
        </QueryBoundary>
      </Column>
    </ScreenFrame>
  );
}
