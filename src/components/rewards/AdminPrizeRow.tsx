import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import type { Prize } from '../../lib/api/generated/endpoints';
import { useAppNavigation } from '../../navigation/appNavigation';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';
import { Tag } from '../common/Tag';
import { PrizeTile } from './PrizeTile';

export function AdminPrizeRow({ prize }: { prize: Prize }) {
  const { t } = useTranslation(['rewards', 'common']);
  const navigation = useAppNavigation();
  const { pickupBrewery } = prize;
  return (
    <Surface
      padding="md"
      onPress={() => navigation.navigate('AdminPrizeForm', { prizeId: prize.id })}
    >
      <Row gap="md">
        <PrizeTile prizeId={prize.id} title={prize.title} photoUrl={prize.photoUrl} />
        <Column gap="xs" fill>
          <AppText variant="bodyStrong">{prize.title}</AppText>
          <AppText variant="caption" color="textMuted">
            {pickupBrewery ? t('prize.pickupAt', { name: pickupBrewery.name }) : t('catalog.ships')}
          </AppText>
          <Row gap="xs" wrap>
            <Tag label={t('common:points', { count: prize.costPoints })} />
            {prize.stock > 0 ? (
              <Tag tone="primary" label={t('prize.stock', { count: prize.stock })} />
            ) : (
              <Tag tone="danger" label={t('prize.outOfStock')} />
            )}
            {pickupBrewery?.isFormerMember && (
              <Tag tone="danger" label={t('catalog.formerMember')} />
            )}
          </Row>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
    </Surface>
  );
}
