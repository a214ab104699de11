import Repeat from 'lucide-react-native/icons/repeat';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCheckInRules } from '../../hooks/useCheckInRules';
import type { CheckInOutcome } from '../../lib/api/generated/endpoints';
import { spacing } from '../../styles/metrics';
import { BadgeArtwork } from '../artwork/BadgeArtwork';
import { AppText } from '../common/AppText';
import { DetailRow } from '../common/DetailRow';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { ListGroup } from '../common/ListGroup';

const artworkSize = 44;

export function AwardSummary({ outcome, name }: { outcome: CheckInOutcome; name: string }) {
  const { t } = useTranslation(['checkIn', 'common']);
  const badgePoints = useCheckInRules()?.badgePoints;
  const { isNewStamp, pointsAwarded } = outcome.checkIn;
  return (
    <ListGroup>
      <AwardRow
        artwork={<Icon icon={isNewStamp ? Stamp : Repeat} size={26} color="primary" />}
        title={t(isNewStamp ? 'accepted.newStamp' : 'accepted.repeatVisit')}
        description={isNewStamp ? name : t('accepted.noNewStamp')}
        points={pointsAwarded}
      />
      {outcome.unlockedBadges.map(badge => (
        <AwardRow
          key={badge.id}
          artwork={<BadgeArtwork badge={badge} size={artworkSize} />}
          title={badge.name}
          description={t('accepted.badgeUnlocked')}
          points={badgePoints}
        />
      ))}
      <DetailRow
        label={t('accepted.balance')}
        value={t('common:points', { count: outcome.pointsBalance })}
      />
    </ListGroup>
  );
}

interface AwardRowProps {
  artwork: ReactNode;
  title: string;
  description: string;
  points: number | undefined;
}

function AwardRow({ artwork, title, description, points }: AwardRowProps) {
  const { t } = useTranslation('checkIn');
  return (
    <Row accessible gap="md" style={styles.row}>
      <View style={styles.artwork}>{artwork}</View>
      <Column gap="none" fill>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {description}
        </AppText>
      </Column>
      {points ? (
        <AppText variant="subheading" color="pointsText">
          {t('accepted.points', { points })}
        </AppText>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  artwork: { width: artworkSize, alignItems: 'center' },
});
