import { addDays, type CalendarDate } from '@/libs/dates/calendar';
import { formatDateRange } from '@/libs/dates/format';
import { formatRange } from '@/libs/units/format';
import type { Units } from '@/libs/units/quantities';

import type { Forecast, NoForecast } from './forecast';

interface ForecastText {
  title: string;
  sentence: string;
}

const NO_FORECAST: Record<NoForecast, ForecastText> = {
  'too-early': {
    title: 'Too early to forecast',
    sentence:
      'A forecast needs three falling readings, hours apart, with fermentation well under way.',
  },
  stalled: {
    title: 'No forecast',
    sentence: 'Gravity has stopped early, so there is no forecast until it falls again.',
  },
  rising: {
    title: 'No forecast',
    sentence: 'Gravity has gone up, so check the sample and measure again.',
  },
  steady: {
    title: 'Levelled off',
    sentence: 'Gravity has all but stopped falling, so there is nothing left to forecast.',
  },
  measured: {
    title: 'FG measured',
    sentence: 'This batch has a measured FG, so there is nothing left to forecast.',
  },
};

export function describeForecast(
  forecast: Forecast,
  brewDate: CalendarDate,
  units: Units,
  today: CalendarDate,
): ForecastText {
  if (forecast.kind === 'none') return NO_FORECAST[forecast.why];

  const { fg, abv, finishDay } = forecast;
  const from = addDays(brewDate, Math.floor(finishDay.low));
  const to = addDays(brewDate, Math.floor(finishDay.high));
  const gravity = formatRange('gravity', fg.low, fg.high, units);
  const strength = formatRange('abv', abv.low, abv.high, units);
  const ending = `at ${gravity} (${strength} ABV) around ${formatDateRange(from, to, today)}`;
  return to < today
    ? {
        title: 'Time to measure',
        sentence: `It probably levelled off ${ending}, so take a reading to check.`,
      }
    : { title: 'Likely finish', sentence: `It should level off ${ending}.` };
}
