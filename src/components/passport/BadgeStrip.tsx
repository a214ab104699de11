import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { Passport } from '../../lib/api/generated/endpoints';
import { screenMargin, spacing } from '../../styles/metrics';
import { BadgeArtwork } from '../artwork/BadgeArtwork';
import { Column } from '../common/Layout';
import { SectionHeading } from '../common/SectionHeading';
import { Touchable } from '../common/Touchable';
import { BadgeSheet } from './BadgeSheet';

/** More badges than this scroll sideways. */
const visibleBadgeCount = 6;
const maxBadgeSize = 56;

export function BadgeStrip({ passport: { badges, stampCount } }: { passport: Passport }) {
  const { t } = useTranslation(['passport', 'common']);
  const [openBadgeId, setOpenBadgeId] = useState<string>();
  const openBadge = badges.find(badge => badge.id === openBadgeId);
  const stripWidth = useWindowDimensions().width - 2 * screenMargin;
  const size = Math.min(maxBadgeSize, stripWidth / visibleBadgeCount - spacing.xs);
  if (badges.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeading title={t('badges.title')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.badges}
      >
        {badges.map(badge => (
          <Touchable
            key={badge.id}
            aria-label={t(badge.earnedAt ? 'common:artwork.badge' : 'common:artwork.lockedBadge', {
              name: badge.name,
              count: badge.threshold,
            })}
            onPress={() => setOpenBadgeId(badge.id)}
          >
            <BadgeArtwork badge={badge} isLocked={!badge.earnedAt} size={size} />
          </Touchable>
        ))}
      </ScrollView>
      {openBadge && (
        <BadgeSheet
          badge={openBadge}
          stampCount={stampCount}
          onClose={() => setOpenBadgeId(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -screenMargin },
  badges: { gap: spacing.xs, paddingHorizontal: screenMargin },
});
