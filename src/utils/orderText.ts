import type { PrizeOrder } from '../lib/api/generated/endpoints';
import { joinDetails } from './text';

export function formatOrderTitle(order: PrizeOrder): string {
  return joinDetails(order.prizeTitle, order.prizeVariant);
}

/** Returns the lines of a postal label, or undefined for an order without an address. */
export function formatShippingLabel({ shippingName, shippingAddress }: PrizeOrder) {
  if (!shippingAddress) {
    return undefined;
  }
  const { line1, line2, city, state, zip } = shippingAddress;
  return [shippingName, line1, line2, `${city}, ${state} ${zip}`].filter(Boolean).join('\n');
}
