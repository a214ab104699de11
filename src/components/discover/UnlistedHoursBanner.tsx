import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';

/** Says how many breweries "Open now" omits for lack of hours. It renders nothing for none. */
export function UnlistedHoursBanner({ count }: { count: number }) {
  const { t } = useTranslation('discover');
  return count > 0 ? (
    <Banner tone="primary" icon={Clock} message={t('unlistedHours', { count })} />
  ) : null;
}
