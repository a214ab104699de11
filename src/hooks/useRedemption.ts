import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { optional, string } from 'superstruct';
import { useToast } from '../components/common/ToastProvider';
import {
  useListOrdersQuery,
  useRedeemPrizeMutation,
  type Redemption,
} from '../lib/api/generated/endpoints';
import { cacheOwnOrder } from '../lib/api/orders';
import { useAppNavigation } from '../navigation/appNavigation';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { definePreference, usePreference } from './usePreference';

function definePendingOrderId(prizeId: string) {
  return definePreference({
    name: `pendingOrderId/${prizeId}`,
    scope: 'user',
    schema: optional(string()),
    defaultValue: undefined,
  });
}

/**
 * Redeems a prize and replaces the screen with its order. The order's ID is stored before the request
 * and kept until the order is known to exist, so a retry cannot pay twice, even after a restart. A
 * refusal keeps it too: a 429 says nothing about an earlier attempt.
 */
export function useRedemption(prizeId: string) {
  const { t } = useTranslation('rewards');
  const { createUuid } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const [sendRedemption, { isUninitialized: isFromEarlierVisit }] = useRedeemPrizeMutation();
  const [pendingOrderId, setPendingOrderId] = usePreference(definePendingOrderId(prizeId));
  const [answeredOrderId, setAnsweredOrderId] = useState<string>();

  // The list can reveal an order whose response was lost. A closed one needs no announcement.
  const listedOrder = useListOrdersQuery().data?.items.find(order => order.id === pendingOrderId);
  const placedOrderId = answeredOrderId ?? (listedOrder?.closedAt ? undefined : listedOrder?.id);

  useEffect(() => {
    if (placedOrderId && isFocused) {
      navigation.replace('OrderDetail', { orderId: placedOrderId });
      setPendingOrderId(undefined);
      if (isFromEarlierVisit) {
        showToast({ message: t('redeem.recovered') });
      }
    }
  }, [placedOrderId, isFocused, isFromEarlierVisit, navigation, setPendingOrderId, showToast, t]);

  async function redeemPrize(details: Omit<Redemption, 'id'>) {
    const id = pendingOrderId && !listedOrder ? pendingOrderId : createUuid();
    setPendingOrderId(id);
    const order = await sendRedemption({ id: prizeId, body: { ...details, id } }).unwrap();
    dispatch(cacheOwnOrder(order));
    setAnsweredOrderId(order.id);
  }

  return { redeemPrize, isPlaced: placedOrderId !== undefined };
}
