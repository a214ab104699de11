import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { EmptyView } from '../../components/common/EmptyView';
import { Column, Row } from '../../components/common/Layout';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { QueryList } from '../../components/common/QueryList';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { Surface } from '../../components/common/Surface';
import { LedgerRow } from '../../components/passport/LedgerRow';
import { useFindBreweryAction } from '../../components/passport/useFindBreweryAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { api } from '../../lib/api/generated/endpoints';
import { formatNumber } from '../../utils/text';

export function PointsActivityScreen() {
  const { t } = useTranslation('passport');
  const ledgerQuery = usePagedQuery(api.endpoints.listLedgerEntries, {});
  const findBreweryAction = useFindBreweryAction();
  return (
    <ScreenFrame title={t('ledger.title')} layout="fixed">
      <QueryList
        query={ledgerQuery}
        items={ledgerQuery.data?.items}
        renderItem={entry => <LedgerRow entry={entry} />}
        header={
          <>
            <OfflineBanner />
            <PointsTotals />
          </>
        }
        emptyView={
          <EmptyView
            icon={Coins}
            tone="points"
            title={t('ledger.emptyTitle')}
            message={t('ledger.emptyMessage')}
            action={findBreweryAction}
          />
        }
      />
    </ScreenFrame>
  );
}

function PointsTotals() {
  const { t } = useTranslation('passport');
  const { pointsBalance, pointsLifetime } = useCurrentUser();
  return (
    <Surface variant="brand">
      <Row justify="space-between" align="flex-end" wrap>
        <Column accessible gap="none">
          <AppText variant="display" color="pointsText">
            {formatNumber(pointsBalance)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {t('ledger.balance')}
          </AppText>
        </Column>
        <Column accessible gap="xs" align="flex-end" style={styles.lifetime}>
          <AppText variant="heading">{formatNumber(pointsLifetime)}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('ledger.lifetime')}
          </AppText>
        </Column>
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({ lifetime: { marginLeft: 'auto' } });
