import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TaproomFields } from '../../components/breweryForm/TaproomFields';
import { useBreweryForm } from '../../components/breweryForm/useBreweryForm';
import { EmptyView } from '../../components/common/EmptyView';
import { IconTile } from '../../components/common/IconTile';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryBoundary } from '../../components/common/QueryBoundary';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { FormFooter } from '../../components/form/FormFooter';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  useListBreweriesQuery,
  useUpdateStaffBreweryMutation,
  type Brewery,
} from '../../lib/api/generated/endpoints';

export function StaffBreweryScreen() {
  const { t } = useTranslation('admin');
  const { staffBreweryId } = useCurrentUser();
  const query = useListBreweriesQuery();
  const brewery = query.data?.items.find(({ id }) => id === staffBreweryId);
  if (brewery) {
    return <StaffBreweryForm key={brewery.id} brewery={brewery} />;
  }
  return (
    <ScreenFrame title={t('staffBrewery.title')}>
      <QueryBoundary query={query}>
        {() => (
          <EmptyView
            icon={MapPinOff}
            title={t('staffBrewery.unlistedTitle')}
            message={t('staffBrewery.unlistedMessage')}
          />
        )}
      </QueryBoundary>
    </ScreenFrame>
  );
}

function StaffBreweryForm({ brewery }: { brewery: Brewery }) {
  const { t } = useTranslation('admin');
  const [isUploading, setIsUploading] = useState(false);
  const [updateBrewery] = useUpdateStaffBreweryMutation();
  const { form, submission } = useBreweryForm(brewery, body => updateBrewery({ body }).unwrap());
  return (
    <ScreenFrame
      title={t('staffBrewery.title')}
      footer={
        <FormFooter
          submission={submission}
          label={t('breweryForm.save')}
          isDisabled={isUploading}
        />
      }
    >
      <OfflineBanner message={t('catalogForm.offline')} />
      <ListGroup>
        <ListRow
          leading={<IconTile id={brewery.id} photoUrl={brewery.photoUrl} size={48} />}
          title={brewery.name}
          description={t('staffBrewery.hint')}
        />
      </ListGroup>
      <TaproomFields form={form} onUploadingChange={setIsUploading} />
    </ScreenFrame>
  );
}
