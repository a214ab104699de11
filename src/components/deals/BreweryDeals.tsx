import { useTranslation } from 'react-i18next';
import { Column } from '../common/Layout';
import { SectionHeading } from '../common/SectionHeading';
import { DealCoupon } from './DealCoupon';
import { useActiveDeals } from './useActiveDeals';

/** A section of Brewery Detail. It renders nothing when the brewery has no active deal. */
export function BreweryDeals({ breweryId }: { breweryId: string }) {
  const { t } = useTranslation('deals');
  const deals = useActiveDeals().deals.filter(deal => deal.breweryId === breweryId);
  if (deals.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeading title={t('title')} />
      {deals.map(deal => (
        <DealCoupon key={deal.id} deal={deal} />
      ))}
    </Column>
  );
}
