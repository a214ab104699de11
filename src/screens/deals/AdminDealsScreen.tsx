import TagIcon from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { CatalogFrame } from '../../components/admin/CatalogFrame';
import { AppText } from '../../components/common/AppText';
import { EmptyView } from '../../components/common/EmptyView';
import { IconTile } from '../../components/common/IconTile';
import { Column, layoutStyles, Row } from '../../components/common/Layout';
import { Surface } from '../../components/common/Surface';
import { Tag } from '../../components/common/Tag';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useListAdminDealsQuery, type Deal } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { formatDate } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';

const tonesByStatus = {
  running: 'success',
  scheduled: 'primary',
  ended: 'neutral',
  formerMember: 'neutral',
} as const;

function getStatus(deal: Deal, isBreweryActive: boolean): keyof typeof tonesByStatus {
  if (Date.parse(deal.endsAt) <= Date.now()) {
    return 'ended';
  }
  if (!isBreweryActive) {
    return 'formerMember';
  }
  return Date.parse(deal.startsAt) <= Date.now() ? 'running' : 'scheduled';
}

export function AdminDealsScreen() {
  const { t } = useTranslation('deals');
  const navigation = useAppNavigation();
  const query = useListAdminDealsQuery();
  return (
    <CatalogFrame
      title={t('title')}
      searchPlaceholder={t('admin.search')}
      createLabel={t('admin.create')}
      onCreate={() => navigation.navigate('AdminDealForm')}
      query={query}
      isArchived={deal => deal.archived}
      getSearchText={deal => `${deal.title} ${deal.breweryName}`}
      renderItem={deal => (
        <AdminDealRow deal={deal} onPress={() => navigation.navigate('AdminDealForm', { deal })} />
      )}
      emptyView={
        <EmptyView
          icon={TagIcon}
          tone="points"
          title={t('admin.emptyTitle')}
          message={t('admin.emptyMessage')}
        />
      }
    />
  );
}

function AdminDealRow({ deal, onPress }: { deal: Deal; onPress(): void }) {
  const { t } = useTranslation('deals');
  const status = getStatus(deal, useBreweriesById().has(deal.breweryId));
  const period = t('admin.period', {
    start: formatDate(deal.startsAt, 'monthDay', deal.timeZone),
    end: formatDate(deal.endsAt, status === 'ended' ? 'full' : 'monthDay', deal.timeZone),
  });
  return (
    <Surface padding="md" onPress={onPress}>
      <Row gap="md">
        <IconTile id={deal.breweryId} icon={TagIcon} size={52} />
        <Column gap="xxs" fill>
          <AppText variant="bodyStrong">{deal.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(deal.breweryName, t('admin.useCount', { count: deal.confirmedUseCount }))}
          </AppText>
          <Row wrap>
            {!deal.archived && (
              <Tag label={t(`admin.status.${status}`)} tone={tonesByStatus[status]} />
            )}
            <AppText variant="caption" color="textMuted" style={layoutStyles.shrink}>
              {period}
            </AppText>
          </Row>
        </Column>
      </Row>
    </Surface>
  );
}
