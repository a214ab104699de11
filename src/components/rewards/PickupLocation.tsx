import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import type { PickupBrewery } from '../../lib/api/generated/endpoints';
import { joinDetails } from '../../utils/text';
import { Banner } from '../common/Banner';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';

export function PickupLocation({ brewery }: { brewery: PickupBrewery }) {
  const { t } = useTranslation('rewards');
  return (
    <>
      <SectionHeading title={t('redeem.pickupHeading')} />
      <ListGroup>
        <ListRow
          leading={<IconTile id={brewery.id} size={48} />}
          title={brewery.name}
          description={joinDetails(brewery.address, brewery.city)}
        />
      </ListGroup>
      <Banner tone="primary" icon={QrCode} message={t('redeem.pickupHint')} />
    </>
  );
}
