import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { CatalogFrame } from '../../components/admin/CatalogFrame';
import { EmptyView } from '../../components/common/EmptyView';
import { EventListItem } from '../../components/events/EventListItem';
import { useBreweriesById } from '../../hooks/useBreweriesById';
import { useListAdminEventsQuery, type Event } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';

export function AdminEventsScreen() {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const breweriesById = useBreweriesById();
  const query = useListAdminEventsQuery();

  function getStatusLabel({ endsAt, breweryId }: Event) {
    if (Date.parse(endsAt) <= Date.now()) {
      return t('admin.ended');
    }
    return breweryId && !breweriesById.has(breweryId) ? t('admin.formerMember') : undefined;
  }

  return (
    <CatalogFrame
      title={t('title')}
      searchPlaceholder={t('admin.search')}
      createLabel={t('admin.create')}
      onCreate={() => navigation.navigate('AdminEventForm')}
      query={query}
      isArchived={event => event.archived}
      getSearchText={event => `${event.title} ${event.venue} ${event.region}`}
      renderItem={event => (
        <EventListItem
          event={event}
          statusLabel={getStatusLabel(event)}
          onPress={() => navigation.navigate('AdminEventForm', { event })}
        />
      )}
      emptyView={
        <EmptyView
          icon={CalendarDays}
          title={t('admin.emptyTitle')}
          message={t('admin.emptyMessage')}
        />
      }
    />
  );
}
