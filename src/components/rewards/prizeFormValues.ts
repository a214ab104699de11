import type { NewPrize, Prize } from '../../lib/api/generated/endpoints';

export function buildPrizeFormValues(prize?: Prize) {
  return {
    title: prize?.title ?? '',
    description: prize?.description ?? '',
    photoUrl: prize?.photoUrl ?? '',
    costPoints: String(prize?.costPoints ?? ''),
    stock: String(prize?.stock ?? ''),
    fulfilment: prize?.fulfilment ?? 'ship',
    pickupBreweryId: prize?.pickupBreweryId ?? '',
    variants: prize?.variants.join(', ') ?? '',
  };
}

export type PrizeFormValues = ReturnType<typeof buildPrizeFormValues>;

export function parseVariants(text: string): string[] {
  return text
    .split(',')
    .map(variant => variant.trim())
    .filter(Boolean);
}

export function toPrizeBody(values: PrizeFormValues): NewPrize {
  return {
    ...values,
    costPoints: Number(values.costPoints),
    stock: Number(values.stock),
    pickupBreweryId: values.fulfilment === 'pickup' ? values.pickupBreweryId : undefined,
    variants: parseVariants(values.variants),
  };
}
