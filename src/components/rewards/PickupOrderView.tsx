import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import type { PickupBrewery, PrizeOrder } from '../../lib/api/generated/endpoints';
import { formatOrderTitle } from '../../utils/orderText';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { CodeTicket } from '../common/CodeTicket';
import { ScreenFrame } from '../common/ScreenFrame';
import { Tag } from '../common/Tag';
import { CancelOrderButton } from './CancelOrderButton';
import { orderStatusStyles } from './orderStatusStyles';

interface PickupOrderViewProps {
  order: PrizeOrder;
  code: string;
  brewery: PickupBrewery;
}

export function PickupOrderView({ order, code, brewery }: PickupOrderViewProps) {
  const { t } = useTranslation('rewards');
  const { openDirections } = useExternalLinks();
  return (
    <ScreenFrame
      title={t('order.pickupTitle')}
      variant="brand"
      footer={
        <Button
          label={t('order.directions')}
          icon={Navigation}
          onPress={() => openDirections(brewery)}
        />
      }
    >
      {brewery.isFormerMember && <Banner message={t('order.formerMember')} />}
      <CodeTicket
        title={formatOrderTitle(order)}
        subtitle={joinDetails(brewery.name, brewery.city)}
        code={code}
      >
        <Tag label={t('status.pickupReady')} {...orderStatusStyles.pickupReady} />
      </CodeTicket>
      <AppText variant="bodySmall" color="textMuted" align="center">
        {t('statusMessage.pickupReady')}
      </AppText>
      <CancelOrderButton order={order} variant="text" />
    </ScreenFrame>
  );
}
