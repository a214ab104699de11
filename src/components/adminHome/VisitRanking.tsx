import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisitStatistics } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { joinDetails } from '../../utils/text';
import { IconTile } from '../common/IconTile';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';
import { SegmentedControl } from '../common/SegmentedControl';

const rankings = ['mostVisited', 'leastVisited'] as const;

export function VisitRanking({ statistics }: { statistics: VisitStatistics }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const [ranking, setRanking] = useState<(typeof rankings)[number]>('mostVisited');
  const breweries = statistics[ranking];
  return (
    <Column>
      <SectionHeading title={t('visits.rankingTitle', { count: statistics.rankingDayCount })} />
      <SegmentedControl
        options={rankings.map(value => ({ value, label: t(`visits.${value}`) }))}
        value={ranking}
        onChange={setRanking}
      />
      <ListGroup>
        {breweries.length === 0 && (
          <ListRow title={t('visits.emptyTitle')} description={t('visits.emptyMessage')} />
        )}
        {breweries.map(({ id, name, city, checkInCount }) => (
          <ListRow
            key={id}
            leading={<IconTile id={id} size={40} />}
            title={name}
            description={joinDetails(t('visits.checkIns', { count: checkInCount }), city)}
            onPress={() => navigation.navigate('AdminBreweryForm', { breweryId: id })}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
