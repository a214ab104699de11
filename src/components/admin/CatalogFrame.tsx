import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filterBySearch } from '../../utils/text';
import { Button } from '../common/Button';
import { EmptyView, NoMatchesView } from '../common/EmptyView';
import { OfflineBanner } from '../common/OfflineBanner';
import type { QueryState } from '../common/QueryBoundary';
import { QueryList } from '../common/QueryList';
import { ScreenFrame } from '../common/ScreenFrame';
import { SegmentedControl } from '../common/SegmentedControl';
import { SearchField } from '../form/SearchField';

interface CatalogFrameProps<Item> {
  title: string;
  actions?: ReactNode;
  searchPlaceholder: string;
  createLabel: string;
  onCreate(): void;
  /** Holds the active and the archived items. */
  query: QueryState<{ items: Item[] }>;
  isArchived(item: Item): boolean;
  getSearchText(item: Item): string;
  renderItem(item: Item): ReactElement;
  emptyView: ReactNode;
}

/** The admin's list of one kind of entity, with search and an archived filter. */
export function CatalogFrame<Item extends { id: string }>(props: CatalogFrameProps<Item>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<'active' | 'archived'>('active');
  const items = (props.query.data?.items ?? []).filter(
    item => props.isArchived(item) === (filter === 'archived'),
  );

  let emptyView = props.emptyView;
  if (searchText) {
    emptyView = <NoMatchesView onClear={() => setSearchText('')} />;
  } else if (filter === 'archived') {
    emptyView = (
      <EmptyView
        icon={Archive}
        title={t('catalog.noArchivedTitle')}
        message={t('catalog.noArchivedMessage')}
      />
    );
  }

  return (
    <ScreenFrame
      title={props.title}
      actions={props.actions}
      layout="fixed"
      footer={<Button label={props.createLabel} icon={Plus} onPress={props.onCreate} />}
    >
      {props.query.data && <OfflineBanner />}
      <SearchField
        placeholder={props.searchPlaceholder}
        value={searchText}
        onChangeText={setSearchText}
      />
      <SegmentedControl
        options={[
          { value: 'active', label: t('catalog.active') },
          { value: 'archived', label: t('catalog.archived') },
        ]}
        value={filter}
        onChange={setFilter}
      />
      <QueryList
        query={props.query}
        items={filterBySearch(items, searchText, props.getSearchText)}
        renderItem={props.renderItem}
        emptyView={emptyView}
      />
    </ScreenFrame>
  );
}
