import Coins from 'lucide-react-native/icons/coins';
import StampIcon from 'lucide-react-native/icons/stamp';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import {
  api,
  type LedgerEntry,
  type Stamp,
  type UserRecord,
} from '../../lib/api/generated/endpoints';
import { formatDate, formatTime } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { EmptyView } from '../common/EmptyView';
import { IconTile } from '../common/IconTile';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { QueryList } from '../common/QueryList';
import { SegmentedControl } from '../common/SegmentedControl';
import { LedgerRow } from '../passport/LedgerRow';

const tabs = ['stamps', 'ledger'] as const;

type ActivityItem = LedgerEntry | (Stamp & { id: string });

/** A user's stamps and ledger. `header` scrolls with them. */
export function PersonActivity({
  record,
  header,
  onRefresh,
}: {
  record: UserRecord;
  header: ReactNode;
  onRefresh(): unknown;
}) {
  const { t } = useTranslation('admin');
  const [tab, setTab] = useState<(typeof tabs)[number]>('stamps');
  const ledgerQuery = usePagedQuery(api.endpoints.listUserLedgerEntries, { id: record.user.id });
  const stamps = record.stamps.map(stamp => ({ ...stamp, id: stamp.breweryId }));
  const query = tab === 'stamps' ? { data: { items: stamps }, refetch: onRefresh } : ledgerQuery;

  return (
    <QueryList<ActivityItem>
      query={query}
      items={query.data?.items}
      header={
        <>
          {header}
          <SegmentedControl
            options={tabs.map(value => ({ value, label: t(`person.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </>
      }
      renderItem={item =>
        'delta' in item ? <LedgerRow entry={item} /> : <EarnedStampRow stamp={item} />
      }
      emptyView={
        <EmptyView
          icon={tab === 'stamps' ? StampIcon : Coins}
          title={t(`person.empty.${tab}.title`)}
          message={t(`person.empty.${tab}.message`)}
        />
      }
    />
  );
}

function EarnedStampRow({ stamp }: { stamp: Stamp }) {
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile id={stamp.breweryId} size={40} />}
        title={stamp.breweryName}
        description={joinDetails(
          stamp.city,
          formatDate(stamp.stampedAt, 'full', stamp.timeZone),
          formatTime(stamp.stampedAt, stamp.timeZone),
        )}
      />
    </ListGroup>
  );
}
