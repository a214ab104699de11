import { useTranslation } from 'react-i18next';
import type { Prize } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { CatalogRow, catalogThumbnailSize } from '../admin/CatalogRow';
import { Tag } from '../common/Tag';
import { PrizeTile } from './PrizeTile';

export function AdminPrizeRow({ prize }: { prize: Prize }) {
  const { t } = useTranslation(['rewards', 'common']);
  const navigation = useAppNavigation();
  const { pickupBrewery } = prize;
  return (
    <CatalogRow
      thumbnail={
        <PrizeTile
          prizeId={prize.id}
          title={prize.title}
          photoUrl={prize.photoUrl}
          size={catalogThumbnailSize}
        />
      }
      title={prize.title}
      description={
        pickupBrewery ? t('prize.pickupAt', { name: pickupBrewery.name }) : t('catalog.ships')
      }
      onPress={() => navigation.navigate('AdminPrizeForm', { prizeId: prize.id })}
    >
      <Tag label={t('common:points', { count: prize.costPoints })} />
      {prize.stock > 0 ? (
        <Tag tone="primary" label={t('prize.stock', { count: prize.stock })} />
      ) : (
        <Tag tone="danger" label={t('prize.outOfStock')} />
      )}
      {pickupBrewery?.isFormerMember && <Tag tone="neutral" label={t('catalog.formerMember')} />}
    </CatalogRow>
  );
}
