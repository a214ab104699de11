import Award from 'lucide-react-native/icons/award';
import Beer from 'lucide-react-native/icons/beer';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Gift from 'lucide-react-native/icons/gift';
import Route from 'lucide-react-native/icons/route';
import TagIcon from 'lucide-react-native/icons/tag';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import type { AdminSummary } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { formatNumber } from '../../utils/text';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { SectionHeading } from '../common/SectionHeading';

const catalogs = [
  { routeName: 'AdminBreweries', icon: Beer, countField: 'breweryCount' },
  { routeName: 'AdminEvents', icon: CalendarDays, countField: 'eventCount' },
  { routeName: 'AdminDeals', icon: TagIcon, countField: 'dealCount' },
  { routeName: 'AdminPrizes', icon: Gift, countField: 'prizeCount' },
  { routeName: 'AdminBadges', icon: Award, countField: 'badgeCount' },
  { routeName: 'AdminFeaturedTrails', icon: Route, countField: 'featuredTrailCount' },
] as const;

/** The rows work without their counts while `summary` is undefined. */
export function ManageList({ summary }: { summary?: AdminSummary }) {
  const { t } = useTranslation('admin');
  const navigation = useAppNavigation();
  return (
    <Column>
      <SectionHeading title={t('home.manage')} />
      <ListGroup>
        {catalogs.map(({ routeName, icon, countField }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`sections.${routeName}`)}
            value={summary && formatNumber(summary[countField])}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
        <ListRow
          icon={Users}
          title={t('sections.AdminPeople')}
          onPress={() => navigation.navigate('AdminPeople')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={FileUp}
          title={t('sections.AdminImport')}
          description={t('home.importHint')}
          onPress={() => navigation.navigate('AdminImport')}
        />
        <ListRow
          icon={FileDown}
          title={t('sections.AdminExport')}
          description={t('home.exportHint')}
          onPress={() => navigation.navigate('AdminExport')}
        />
      </ListGroup>
    </Column>
  );
}
