import MapPin from 'lucide-react-native/icons/map-pin';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import type { Passport, Region } from '../../lib/api/generated/endpoints';
import { usePendingCheckInCount } from '../../offline/usePendingCheckInCount';
import { Banner } from '../common/Banner';
import { OfflineBanner } from '../common/OfflineBanner';
import { SegmentedControl } from '../common/SegmentedControl';
import { WaitingStampReviews } from '../stampReviews/WaitingStampReviews';
import { BadgeStrip } from './BadgeStrip';
import { PassportLinks } from './PassportLinks';
import { PassportSummary } from './PassportSummary';
import { QueueEntryList } from './QueueEntryList';
import { useFindBreweryAction } from './useFindBreweryAction';
import type { PassportSection } from './usePassportRows';

export interface PassportView {
  section: PassportSection;
  /** Filters the stamp grid. */
  region?: Region;
}

interface PassportHeaderProps {
  passport: Passport | undefined;
  view: PassportView;
  onChangeView(view: PassportView): void;
}

const sections: PassportSection[] = ['stamps', 'regions', 'history'];

/** Everything above the passport's rows. The queue shows even when `passport` has not loaded. */
export function PassportHeader({ passport, view, onChangeView }: PassportHeaderProps) {
  const { t } = useTranslation('passport');
  const pendingCount = usePendingCheckInCount();
  const findBreweryAction = useFindBreweryAction();
  return (
    <>
      <OfflineBanner
        message={pendingCount > 0 ? t('offlinePending', { count: pendingCount }) : undefined}
      />
      {passport && <PassportSummary passport={passport} />}
      <QueueEntryList />
      {passport && (
        <>
          <PassportLinks />
          <WaitingStampReviews />
          <BadgeStrip passport={passport} />
          <SegmentedControl
            options={sections.map(value => ({ value, label: t(`sections.${value}`) }))}
            value={view.section}
            onChange={section => onChangeView({ section })}
          />
        </>
      )}
      {view.region && (
        <Banner
          tone="primary"
          icon={MapPin}
          message={t('stamps.regionFilter', { region: view.region })}
          action={{
            label: t('stamps.showAll'),
            onPress: () => onChangeView({ section: 'stamps' }),
          }}
        />
      )}
      {view.section === 'stamps' && passport?.stampCount === 0 && pendingCount === 0 && (
        <Banner
          tone="primary"
          icon={Stamp}
          message={t('stamps.firstHint')}
          action={findBreweryAction}
        />
      )}
    </>
  );
}
