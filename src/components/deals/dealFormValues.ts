import type { Deal, DealInput } from '../../lib/api/generated/endpoints';
import {
  getTimeAfterDays,
  toPeriod,
  toPeriodValues,
  type PeriodValues,
} from '../form/PeriodFields';

type DealFormValues = PeriodValues &
  Record<'breweryId' | 'title' | 'terms' | 'perUserLimit', string>;

const defaultDurationDays = 30;

export function buildDealFormValues(deal: Deal | undefined): DealFormValues {
  const period: PeriodValues = deal
    ? toPeriodValues(deal, deal.timeZone)
    : {
        startsAt: getTimeAfterDays(0, 0),
        endsAt: getTimeAfterDays(defaultDurationDays, 23, 59),
        timeZone: 'America/Chicago',
      };
  const { breweryId = '', title = '', terms = '', perUserLimit = 1 } = deal ?? {};
  return { breweryId, title, terms, perUserLimit: String(perUserLimit), ...period };
}

export function toDealInput(values: DealFormValues): DealInput {
  const { breweryId, title, terms, perUserLimit } = values;
  return { breweryId, title, terms, perUserLimit: Number(perUserLimit), ...toPeriod(values) };
}
