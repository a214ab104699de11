import TagIcon from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import type { Deal } from '../../lib/api/generated/endpoints';
import { formatDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { CatalogRow, catalogThumbnailSize } from '../admin/CatalogRow';
import { AppText } from '../common/AppText';
import { IconTile } from '../common/IconTile';
import { layoutStyles } from '../common/Layout';
import { Tag } from '../common/Tag';

const tonesByStatus = {
  running: 'success',
  scheduled: 'primary',
  ended: 'neutral',
  formerMember: 'neutral',
} as const;

function getDealStatus(deal: Deal, isBreweryActive: boolean): keyof typeof tonesByStatus {
  if (Date.parse(deal.endsAt) <= Date.now()) {
    return 'ended';
  }
  if (!isBreweryActive) {
    return 'formerMember';
  }
  return Date.parse(deal.startsAt) <= Date.now() ? 'running' : 'scheduled';
}

export function AdminDealRow({ deal, onPress }: { deal: Deal; onPress(): void }) {
  const { t } = useTranslation('deals');
  const status = getDealStatus(deal, useBreweriesById().has(deal.breweryId));
  const period = t('admin.period', {
    start: formatDate(deal.startsAt, 'monthDay', deal.timeZone),
    end: formatDate(deal.endsAt, status === 'ended' ? 'full' : 'monthDay', deal.timeZone),
  });
  return (
    <CatalogRow
      thumbnail={<IconTile id={deal.breweryId} icon={TagIcon} size={catalogThumbnailSize} />}
      title={deal.title}
      description={joinDetails(
        deal.breweryName,
        t('admin.useCount', { count: deal.confirmedUseCount }),
      )}
      onPress={onPress}
    >
      {!deal.archived && <Tag label={t(`admin.status.${status}`)} tone={tonesByStatus[status]} />}
      <AppText variant="caption" color="textMuted" style={layoutStyles.shrink}>
        {period}
      </AppText>
    </CatalogRow>
  );
}
