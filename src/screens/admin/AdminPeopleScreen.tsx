import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, NoMatchesView } from '../../components/common/EmptyView';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { SearchField } from '../../components/form/SearchField';
import { PersonRow } from '../../components/people/PersonRow';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../lib/api/generated/endpoints';
import { constraints } from '../../lib/api/generated/constraints';
import { useAppNavigation } from '../../navigation/appNavigation';

const roleFilters = ['all', 'staff', 'admin'] as const;
const searchDelayMs = 250;

export function AdminPeopleScreen() {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const [roleFilter, setRoleFilter] = useState<(typeof roleFilters)[number]>('all');
  const search = useDebouncedValue(searchText.trim(), searchDelayMs);
  const query = usePagedQuery(api.endpoints.searchUsers, {
    search: search || undefined,
    role: roleFilter === 'all' ? undefined : roleFilter,
  });

  return (
    <ScreenFrame title={t('sections.AdminPeople')} layout="fixed">
      {query.data && <OfflineBanner />}
      <SearchField
        placeholder={t('people.search')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={constraints.Email.maxLength}
      />
      <SegmentedControl
        options={roleFilters.map(value => ({ value, label: t(`people.filters.${value}`) }))}
        value={roleFilter}
        onChange={setRoleFilter}
      />
      <QueryList
        query={query}
        items={query.data?.items}
        renderItem={user => <PersonRow user={user} />}
        emptyView={
          search ? (
            <NoMatchesView onClear={() => setSearchText('')} />
          ) : (
            <EmptyView
              icon={Users}
              title={t('people.emptyTitle')}
              message={t('people.emptyMessage')}
              action={{
                label: t('people.openBreweries'),
                variant: 'outline',
                onPress: () => navigation.navigate('AdminBreweries'),
              }}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
