import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/appNavigation';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Surface } from '../common/Surface';

export function BalanceCard({ pointsBalance }: { pointsBalance: number }) {
  const { t } = useTranslation(['rewards', 'common']);
  const navigation = useAppNavigation();
  return (
    <Surface variant="brand" onPress={() => navigation.navigate('PointsActivity')}>
      <Row justify="space-between" wrap>
        <Column gap="none">
          <AppText variant="caption" color="textMuted">
            {t('balance')}
          </AppText>
          <AppText variant="title" color="pointsText" testID="rewards-balance-text">
            {t('common:points', { count: pointsBalance })}
          </AppText>
        </Column>
        <Row gap="xs">
          <AppText variant="label" color="primary">
            {t('activity')}
          </AppText>
          <Icon icon={ChevronRight} size={17} color="primary" />
        </Row>
      </Row>
    </Surface>
  );
}
