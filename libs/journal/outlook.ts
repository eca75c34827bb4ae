import { forecastOf, type Forecast } from '@/libs/forecast/forecast';
import { isFinished } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';
import { oncePer } from '@/libs/state/once-per';

import { summarise } from './summary';

/** A batch's forecast, or null if the beer has left the fermenter or a banner says why there is none. */
export const outlookOf = oncePer((log: BatchLog): Forecast | null => {
  const { batch } = log;
  if (isFinished(batch)) return null;
  const summary = summarise(log);
  const forecast = forecastOf({ batch, ...summary }, summary.flags);
  return forecast.kind === 'none' && summary.flags.length > 0 ? null : forecast;
});
