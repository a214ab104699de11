import Gift from 'lucide-react-native/icons/gift';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api, type CounterEntry } from '../../lib/api/generated/endpoints';
import { formatDate, formatTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { IconSeal } from '../artwork/IconSeal';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryBoundary } from '../common/QueryBoundary';
import { SegmentedControl } from '../common/SegmentedControl';
import { Skeleton } from '../common/Skeleton';

type ListName = 'today' | 'pickups';

/** Today's confirmations and the waiting pickups of the staff member's brewery. */
export function CounterActivity() {
  const { t } = useTranslation('staff');
  const [listName, setListName] = useState<ListName>('today');
  const confirmationsQuery = usePagedQuery(api.endpoints.listTodaysConfirmations, {});
  const pickupsQuery = usePagedQuery(api.endpoints.listWaitingPickups, {});
  const query = listName === 'today' ? confirmationsQuery : pickupsQuery;
  return (
    <Column>
      <SegmentedControl
        options={[
          { value: 'today', label: t('activity.today') },
          { value: 'pickups', label: t('activity.pickups') },
        ]}
        value={listName}
        onChange={setListName}
      />
      <QueryBoundary query={query} skeleton={<Skeleton rowCount={2} />}>
        {({ items }) => <EntryList listName={listName} entries={items} />}
      </QueryBoundary>
      {query.data && (query.nextPage.isAvailable || query.nextPage.isPending) && (
        <Button
          label={t('activity.showMore')}
          variant="text"
          isBusy={query.nextPage.isPending && !query.nextPage.error}
          onPress={query.nextPage.error ? query.refetch : query.nextPage.load}
        />
      )}
    </Column>
  );
}

function EntryList({ listName, entries }: { listName: ListName; entries: CounterEntry[] }) {
  const { t } = useTranslation('staff');
  if (entries.length === 0) {
    return (
      <Column align="center">
        <IconSeal icon={listName === 'today' ? TagIcon : Gift} tone="primary" size={88} />
        <AppText variant="bodySmall" color="textMuted" align="center">
          {t(`activity.${listName}Empty`)}
        </AppText>
      </Column>
    );
  }
  return (
    <ListGroup>
      {entries.map(entry => (
        <ListRow
          key={entry.id}
          icon={entry.kind === 'deal' ? TagIcon : Gift}
          title={joinDetails(entry.title, entry.prizeVariant)}
          description={entry.visitorName || t('activity.formerVisitor')}
          value={
            listName === 'today'
              ? formatTime(entry.occurredAt)
              : formatDate(entry.occurredAt, 'monthDay')
          }
        />
      ))}
    </ListGroup>
  );
}
