import { measureMeters, type Position } from './distance';

/** A smaller saving is not worth a new order, and would display as "0 ft". */
const minSavingMeters = 5;

/** Returns the straight-line length of a route through `positions`. */
export function measureRouteMeters(positions: Position[]): number {
  return positions
    .slice(1)
    .reduce((meters, position, index) => meters + measureMeters(positions[index], position), 0);
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

function reverseRange(order: number[], firstIndex: number, lastIndex: number): number[] {
  const reversed = order.slice(firstIndex, lastIndex + 1).reverse();
  return order.slice(0, firstIndex).concat(reversed, order.slice(lastIndex + 1));
}

/**
 * Reorders the stops after the first by local search: it reverses a range (2-opt) or moves one stop
 * for as long as that shortens the route. The result is never longer, but may not be the shortest.
 */
export function shortenRoute<Stop extends Position>(stops: Stop[]): Stop[] {
  const distances = stops.map(from => stops.map(to => measureMeters(from, to)));

  function measureOrder(order: number[]): number {
    let meters = 0;
    for (let index = 1; index < order.length; index++) {
      meters += distances[order[index - 1]][order[index]];
    }
    return meters;
  }

  let bestOrder = stops.map((_, index) => index);
  let bestMeters = measureOrder(bestOrder);
  let previousOrder: number[] | undefined;
  while (bestOrder !== previousOrder) {
    previousOrder = bestOrder;
    for (let firstIndex = 1; firstIndex < stops.length; firstIndex++) {
      for (let lastIndex = firstIndex + 1; lastIndex < stops.length; lastIndex++) {
        for (const candidate of listNeighborOrders(bestOrder, firstIndex, lastIndex)) {
          const meters = measureOrder(candidate);
          if (meters <= bestMeters - minSavingMeters) {
            bestOrder = candidate;
            bestMeters = meters;
          }
        }
      }
    }
  }
  return bestOrder.map(index => stops[index]);
}

function listNeighborOrders(order: number[], firstIndex: number, lastIndex: number): number[][] {
  return [
    reverseRange(order, firstIndex, lastIndex),
    moveItem(order, firstIndex, lastIndex),
    moveItem(order, lastIndex, firstIndex),
  ];
}
