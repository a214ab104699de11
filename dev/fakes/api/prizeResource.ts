import { v4 as createUuid } from 'uuid';
import type {
  ActivityFlag,
  AdminOrder,
  Prize,
  PrizeOrder,
  Redemption,
  User,
} from '../../../src/lib/api/generated/endpoints';
import type { CoreRecords } from './coreRecords';
import { findOrRefuse, type Handlers } from './handlerTypes';

export function createPrizeResource(core: CoreRecords) {
  const prizes: Prize[] = [];
  const orders: PrizeOrder[] = [];
  const flagsByUserId = new Map<string, ActivityFlag[]>();

  function addPrize(overrides: Partial<Prize> = {}): Prize {
    const brewery = core.breweries.find(({ id }) => id === overrides.pickupBreweryId);
    const prize: Prize = {
      id: createUuid(),
      title: 'Sticker pack',
      description: '',
      costPoints: 50,
      stock: 10,
      fulfilment: brewery ? 'pickup' : 'ship',
      pickupBrewery: brewery && { ...brewery, isFormerMember: false },
      variants: [],
      active: true,
      ...overrides,
    };
    prizes.push(prize);
    return prize;
  }

  function addOrder(user: User, prize: Prize, redemption: Partial<Redemption> = {}): PrizeOrder {
    const order: PrizeOrder = {
      id: createUuid(),
      userId: user.id,
      prizeId: prize.id,
      prizeTitle: prize.title,
      costPoints: prize.costPoints,
      status: prize.pickupBrewery ? 'pickupReady' : 'pending',
      pickupBrewery: prize.pickupBrewery,
      code: prize.pickupBrewery && 'K7M4XP',
      createdAt: new Date().toISOString(),
      ...redemption,
    };
    user.pointsBalance -= prize.costPoints;
    prize.stock -= 1;
    orders.unshift(order);
    return order;
  }

  function closeOrder(id: string, changes: Partial<PrizeOrder>): PrizeOrder {
    return Object.assign(findOrRefuse(orders, id), changes, { closedAt: new Date().toISOString() });
  }

  function toAdminOrder(order: PrizeOrder): AdminOrder {
    const ownerName = core.users.find(user => user.id === order.userId)?.displayName;
    return { order, ownerName, flags: flagsByUserId.get(order.userId) ?? [] };
  }

  const handlers: Handlers = {
    listPrizes: () => ({ items: prizes.filter(prize => prize.active) }),
    listAdminPrizes: () => ({ items: prizes }),
    createPrize: ({ body }) => addPrize(body),
    updatePrize: ({ id, body }) => Object.assign(findOrRefuse(prizes, id), body),
    redeemPrize: ({ id, body }, user) =>
      orders.find(order => order.id === body.id) ?? addOrder(user, findOrRefuse(prizes, id), body),
    listOrders: (_args, user) => ({ items: orders.filter(order => order.userId === user.id) }),
    cancelOrder({ id }) {
      const order = closeOrder(id, { status: 'cancelled' });
      findOrRefuse(core.users, order.userId).pointsBalance += order.costPoints;
      return order;
    },
    listAdminOrders: ({ status }) => ({
      items: orders.filter(order => order.status === status).map(toAdminOrder),
    }),
    listFlaggedOrders: () => ({
      items: orders.map(toAdminOrder).filter(item => item.flags.length > 0),
    }),
    shipOrder: ({ id, body }) => closeOrder(id, { ...body, status: 'shipped' }),
  };
  return { handlers, prizes, orders, flagsByUserId, addPrize, addOrder, closeOrder };
}
