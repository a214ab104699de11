import DoorClosed from 'lucide-react-native/icons/door-closed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckInForm } from '../../components/checkIn/CheckInForm';
import { EmptyView } from '../../components/common/EmptyView';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Skeleton } from '../../components/common/Skeleton';
import { useFindBreweryAction } from '../../components/passport/useFindBreweryAction';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useListBreweriesQuery } from '../../lib/api/generated/endpoints';
import type { RouteProps } from '../../navigation/appNavigation';

export function CheckInScreen({ route }: RouteProps<'CheckIn'>) {
  const { t } = useTranslation('checkIn');
  const findBreweryAction = useFindBreweryAction();
  const directoryQuery = useListBreweriesQuery();
  const member = useBreweriesById().get(route.params.breweryId);
  // The last known value keeps the form and its result open if the brewery leaves the directory.
  const [brewery, setBrewery] = useState(member);
  if (member && member !== brewery) {
    setBrewery(member);
  }

  if (brewery && directoryQuery.data) {
    return (
      <CheckInForm key={brewery.id} brewery={brewery} rules={directoryQuery.data.checkInRules} />
    );
  }
  return (
    <ScreenFrame title={t('title')} leading="close">
      <QueryBoundary query={directoryQuery} skeleton={<Skeleton heroHeight={280} rowCount={2} />}>
        {() => (
          <EmptyView
            icon={DoorClosed}
            tone="points"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
            action={findBreweryAction}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
