import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { BreweryForm } from '../../components/breweryForm/BreweryForm';
import { EmptyView } from '../../components/common/EmptyView';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useListAdminBreweriesQuery } from '../../lib/api/generated/endpoints';
import type { RouteProps } from '../../navigation/appNavigation';

export function AdminBreweryFormScreen({ route }: RouteProps<'AdminBreweryForm'>) {
  const { breweryId, draft } = route.params ?? {};
  return breweryId ? (
    <SavedBreweryForm key={breweryId} breweryId={breweryId} />
  ) : (
    <BreweryForm draft={draft} />
  );
}

function SavedBreweryForm({ breweryId }: { breweryId: string }) {
  const { t } = useTranslation('admin');
  const query = useListAdminBreweriesQuery();
  const activeBrewery = useBreweriesById().get(breweryId);
  const brewery = query.data?.items.find(({ id }) => id === breweryId) ?? activeBrewery;
  if (brewery) {
    return <BreweryForm brewery={brewery} />;
  }
  return (
    <ScreenFrame title={t('breweryForm.editTitle')} leading="close">
      <QueryBoundary query={query}>
        {() => (
          <EmptyView
            icon={MapPinOff}
            title={t('breweryForm.missingTitle')}
            message={t('breweryForm.missingMessage')}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}
