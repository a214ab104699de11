import { i18n } from '../../i18n/i18n';
import type { Prize } from '../../lib/api/generated/endpoints';
import { joinDetails } from '../../utils/text';

/** Formats as "Ships to you · 140 left". */
export function formatAvailability({ pickupBrewery, stock }: Prize): string {
  return joinDetails(
    pickupBrewery
      ? i18n.t('rewards:prize.pickupAt', { name: pickupBrewery.name })
      : i18n.t('rewards:prize.ships'),
    stock > 0 && i18n.t('rewards:prize.stock', { count: stock }),
  );
}

/** Returns why Redeem is disabled, or undefined when it is enabled. */
export function findDisabledReason(prize: Prize, pointsBalance: number): string | undefined {
  if (prize.stock === 0) {
    return i18n.t('rewards:prize.outOfStock');
  }
  const shortfall = prize.costPoints - pointsBalance;
  return shortfall > 0 ? i18n.t('rewards:prize.shortfall', { count: shortfall }) : undefined;
}
