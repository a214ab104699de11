import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BreweryHeading } from '../../components/brewery/BreweryHeading';
import { ContactList } from '../../components/brewery/ContactList';
import { HoursCard } from '../../components/brewery/HoursCard';
import { SaveBreweryButton } from '../../components/brewery/SaveBreweryButton';
import { UnlistedBreweryView } from '../../components/brewery/UnlistedBreweryView';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { CoverScrollView } from '../../components/common/CoverScrollView';
import { Row } from '../../components/common/Layout';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { BreweryDeals } from '../../components/deals/BreweryDeals';
import { BreweryEvents } from '../../components/events/BreweryEvents';
import { AddToTrailSheet } from '../../components/trails/AddToTrailSheet';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { useStampsByBreweryId } from '../../hooks/useStampsByBreweryId';
import { useListBreweriesQuery, type Brewery } from '../../lib/api/generated/endpoints';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';

export function BreweryDetailScreen({ route }: RouteProps<'BreweryDetail'>) {
  const { breweryId } = route.params;
  const { t } = useTranslation('brewery');
  const brewery = useBreweriesById().get(breweryId);
  const isFormerMember = useStampsByBreweryId().get(breweryId)?.isFormerMember;
  const query = useListBreweriesQuery(undefined, { refetchOnMountOrArgChange: !brewery });
  if (brewery && query.data) {
    return <MemberDetail brewery={brewery} stampPoints={query.data.checkInRules.stampPoints} />;
  }

  // A link can name a brewery that is newer than the cached directory.
  const isKnownUnlisted = isFormerMember || (!query.isFetching && !query.error);
  return (
    <ScreenFrame title={t('title')}>
      <QueryBoundary
        query={{ ...query, data: isKnownUnlisted ? query.data : undefined }}
        skeleton={<Skeleton heroHeight={180} rowCount={3} />}
      >
        {() => <UnlistedBreweryView breweryId={breweryId} />}
      </QueryBoundary>
    </ScreenFrame>
  );
}

function MemberDetail({ brewery, stampPoints }: { brewery: Brewery; stampPoints: number }) {
  const { t } = useTranslation('brewery');
  const navigation = useAppNavigation();
  const { openDirections } = useExternalLinks();
  const [isAddingToTrail, setIsAddingToTrail] = useState(false);
  const breweryId = brewery.id;
  return (
    <ScreenFrame
      layout="edgeToEdge"
      footer={
        <Button
          label={t('checkIn')}
          icon={MapPin}
          onPress={() => navigation.navigate('CheckIn', { breweryId })}
        />
      }
    >
      <CoverScrollView
        coverId={breweryId}
        photoUrl={brewery.photoUrl}
        title={brewery.name}
        actions={<SaveBreweryButton breweryId={breweryId} />}
      >
        <BreweryHeading brewery={brewery} stampPoints={stampPoints} />
        <OfflineBanner />
        <Row wrap>
          <Button
            label={t('directions')}
            icon={Navigation}
            variant="outline"
            size="small"
            onPress={() => openDirections(brewery)}
            style={styles.action}
          />
          <Button
            label={t('addToTrail')}
            icon={Route}
            variant="outline"
            size="small"
            onPress={() => setIsAddingToTrail(true)}
            style={styles.action}
          />
        </Row>
        {brewery.description ? <AppText variant="bodySmall">{brewery.description}</AppText> : null}
        <HoursCard brewery={brewery} />
        <BreweryDeals breweryId={breweryId} />
        <BreweryEvents breweryId={breweryId} />
        <ContactList brewery={brewery} />
      </CoverScrollView>
      {isAddingToTrail && (
        <AddToTrailSheet breweryId={breweryId} onClose={() => setIsAddingToTrail(false)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
