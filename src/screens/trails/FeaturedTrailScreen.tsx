import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Column } from '../../components/common/Layout';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useToast } from '../../components/common/ToastProvider';
import { DirectionsButton, StopRow } from '../../components/trails/StopRow';
import { TrailBoundary } from '../../components/trails/TrailBoundary';
import { TrailOverview } from '../../components/trails/TrailOverview';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Trail, TrailStop } from '../../lib/api/generated/endpoints';
import { createTrail } from '../../lib/api/trails';
import { useAppNavigation, type RouteProps } from '../../navigation/appNavigation';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';

export function FeaturedTrailScreen({ route }: RouteProps<'FeaturedTrail'>) {
  return (
    <TrailBoundary list="featured" trailId={route.params.trailId}>
      {trail => <FeaturedTrailView key={trail.id} trail={trail} />}
    </TrailBoundary>
  );
}

function FeaturedTrailView({ trail: { name, description, stops } }: { trail: Trail }) {
  const { t } = useTranslation('trails');
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [copyId] = useState(useServices().createUuid);

  const [copyTrail, isCopying] = useAsyncAction(async () => {
    const breweryIds = stops.filter(stop => !stop.isFormerMember).map(stop => stop.breweryId);
    await dispatch(createTrail('own', { id: copyId, name, breweryIds }));
    showToast({ message: t('featured.copied') });
    navigation.replace('TrailDetail', { trailId: copyId });
  });

  function openBrewery({ breweryId }: TrailStop) {
    navigation.push('BreweryDetail', { breweryId });
  }

  return (
    <ScreenFrame
      title={name}
      footer={
        <Button label={t('featured.copy')} icon={CopyPlus} isBusy={isCopying} onPress={copyTrail} />
      }
    >
      <OfflineBanner />
      <TrailOverview stops={stops} />
      {description !== '' && <AppText variant="bodySmall">{description}</AppText>}
      <Column gap="sm">
        {stops.map((stop, index) => (
          <StopRow
            key={stop.breweryId}
            stops={stops}
            index={index}
            buttonProps={stop.isFormerMember ? undefined : { onPress: () => openBrewery(stop) }}
          >
            <DirectionsButton stop={stop} />
          </StopRow>
        ))}
      </Column>
    </ScreenFrame>
  );
}
