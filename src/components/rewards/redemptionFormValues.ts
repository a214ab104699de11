import type { PrizeOrder, ShippingAddress } from '../../lib/api/generated/endpoints';

export interface RedemptionFormValues {
  prizeVariant: string;
  shippingName: string;
  shippingAddress: Required<ShippingAddress>;
}

const emptyAddress = { line1: '', line2: '', city: '', state: '', zip: '' };

/** Starts from the recipient of the first of `orders` that has one. */
export function buildRedemptionFormValues(orders: PrizeOrder[] = []): RedemptionFormValues {
  const previousOrder = orders.find(order => order.shippingAddress);
  return {
    prizeVariant: '',
    shippingName: previousOrder?.shippingName ?? '',
    shippingAddress: { ...emptyAddress, ...previousOrder?.shippingAddress },
  };
}
