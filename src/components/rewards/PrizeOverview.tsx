import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Prize } from '../../lib/api/generated/endpoints';
import { radii } from '../../styles/metrics';
import { Cover } from '../artwork/Cover';
import { AppText } from '../common/AppText';
import { DetailRow } from '../common/DetailRow';
import { Column } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';
import { Surface } from '../common/Surface';
import { formatAvailability } from './prizeText';
import { PrizeTile } from './PrizeTile';

/** The prize, its cost, and what redeeming it would leave of `pointsBalance`. */
export function PrizeOverview({ prize, pointsBalance }: { prize: Prize; pointsBalance: number }) {
  const { t } = useTranslation(['rewards', 'common']);
  const formatPoints = (count: number) => t('common:points', { count });
  const remainingPoints = pointsBalance - prize.costPoints;
  return (
    <>
      {prize.photoUrl ? (
        <Cover id={prize.id} photoUrl={prize.photoUrl} style={styles.photo} />
      ) : (
        <Column align="center" justify="center" style={styles.illustration}>
          <Cover id={prize.id} style={StyleSheet.absoluteFill} />
          <Surface padding="xs">
            <PrizeTile prizeId={prize.id} title={prize.title} size={68} />
          </Surface>
        </Column>
      )}
      <Column gap="xs">
        <AppText variant="subheading">{prize.title}</AppText>
        <AppText variant="caption" color="textMuted">
          {formatAvailability(prize)}
        </AppText>
      </Column>
      {prize.description ? <AppText variant="bodySmall">{prize.description}</AppText> : null}
      <ListGroup>
        <DetailRow label={t('redeem.cost')} value={formatPoints(prize.costPoints)} />
        {remainingPoints >= 0 ? (
          <DetailRow label={t('redeem.balanceAfter')} value={formatPoints(remainingPoints)} />
        ) : (
          <DetailRow label={t('balance')} value={formatPoints(pointsBalance)} />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 220, borderRadius: radii.hero },
  illustration: { height: 120, borderRadius: radii.hero, overflow: 'hidden' },
});
