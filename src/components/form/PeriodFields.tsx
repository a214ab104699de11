import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TimeZone } from '../../lib/api/generated/endpoints';
import { fromWallClock, toUtcDate, toWallClock, type WallClockTime } from '../../utils/timeZone';
import { DateTimeField } from './DateTimeField';

/** The times have no zone, so that changing `timeZone` keeps the hours that were entered. */
export interface PeriodValues {
  startsAt: WallClockTime;
  endsAt: WallClockTime;
  timeZone: TimeZone;
}

interface Period {
  startsAt: string;
  endsAt: string;
}

export function toPeriodValues({ startsAt, endsAt }: Period, timeZone: TimeZone): PeriodValues {
  return {
    startsAt: toWallClock(startsAt, timeZone),
    endsAt: toWallClock(endsAt, timeZone),
    timeZone,
  };
}

export function toPeriod({ startsAt, endsAt, timeZone }: PeriodValues): Period {
  return {
    startsAt: fromWallClock(startsAt, timeZone).toISOString(),
    endsAt: fromWallClock(endsAt, timeZone).toISOString(),
  };
}

/** Returns the time of day on the date that is `dayCount` days after the phone's today. */
export function getTimeAfterDays(dayCount: number, hour: number, minute = 0): WallClockTime {
  const today = toWallClock(Date.now());
  return toWallClock(toUtcDate({ ...today, day: today.day + dayCount, hour, minute }), 'UTC');
}

function getDurationMs(from: WallClockTime, to: WallClockTime): number {
  return toUtcDate(to).getTime() - toUtcDate(from).getTime();
}

/** The start and end pickers of the enclosing `FormProvider`, whose values extend `PeriodValues`. */
export function PeriodFields({ timeZone }: { timeZone: TimeZone }) {
  const { t } = useTranslation();
  const start = useController<PeriodValues, 'startsAt'>({
    name: 'startsAt',
    rules: { deps: 'endsAt' },
  });
  const end = useController<PeriodValues, 'endsAt'>({
    name: 'endsAt',
    rules: {
      validate: (endsAt, { startsAt }) =>
        getDurationMs(startsAt, endsAt) > 0 || t('period.endBeforeStart'),
    },
  });

  /** A start that passes the end moves the end too, and keeps the duration. */
  function changeStart(startsAt: WallClockTime) {
    if (getDurationMs(startsAt, end.field.value) <= 0) {
      const durationMs = getDurationMs(start.field.value, end.field.value);
      end.field.onChange(toWallClock(toUtcDate(startsAt).getTime() + durationMs, 'UTC'));
    }
    start.field.onChange(startsAt);
  }

  const period = toPeriod({ startsAt: start.field.value, endsAt: end.field.value, timeZone });
  return (
    <>
      <DateTimeField
        label={t('period.start')}
        value={period.startsAt}
        timeZone={timeZone}
        error={start.fieldState.error?.message}
        onChange={instant => changeStart(toWallClock(instant, timeZone))}
      />
      <DateTimeField
        label={t('period.end')}
        value={period.endsAt}
        timeZone={timeZone}
        error={end.fieldState.error?.message}
        onChange={instant => end.field.onChange(toWallClock(instant, timeZone))}
      />
    </>
  );
}
