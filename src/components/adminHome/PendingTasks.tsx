import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Package from 'lucide-react-native/icons/package';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import type { AdminSummary } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { formatNumber } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Icon, type IconComponent } from '../common/Icon';
import { Column, layoutStyles, Row } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { FlaggedOrdersNotice } from '../rewards/FlaggedOrdersNotice';

export function PendingTasks({ summary }: { summary: AdminSummary }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const { pendingOrderCount, openRequestCount, pendingReviewCount } = summary;
  return (
    <Column gap="sm">
      <Row align="stretch">
        <CountTile
          count={pendingOrderCount}
          label={t('home.orders', { count: pendingOrderCount })}
          icon={Package}
          onPress={() => navigation.navigate('AdminOrders')}
        />
        <CountTile
          count={openRequestCount}
          label={t('home.requests', { count: openRequestCount })}
          icon={LifeBuoy}
          onPress={() => navigation.navigate('AdminSupportInbox')}
        />
      </Row>
      <FlaggedOrdersNotice />
      <ListGroup>
        <ListRow
          icon={Stamp}
          title={t('home.missedStamps')}
          trailing={
            <Row>
              {pendingReviewCount > 0 && (
                <Tag label={t('home.waiting', { count: pendingReviewCount })} />
              )}
              <Icon icon={ChevronRight} size={18} color="textMuted" />
            </Row>
          }
          onPress={() => navigation.navigate('AdminStampReviews')}
        />
      </ListGroup>
    </Column>
  );
}

interface CountTileProps {
  count: number;
  label: string;
  icon: IconComponent;
  onPress(): void;
}

function CountTile({ count, label, icon, onPress }: CountTileProps) {
  return (
    <Surface
      variant="brand"
      gap="none"
      aria-label={`${count} ${label}`}
      onPress={onPress}
      style={layoutStyles.fill}
    >
      <Row justify="space-between">
        <AppText variant="title" color="highlight" style={layoutStyles.shrink}>
          {formatNumber(count)}
        </AppText>
        <Icon icon={icon} size={22} color="textMuted" />
      </Row>
      <AppText variant="bodySmall">{label}</AppText>
    </Surface>
  );
}
