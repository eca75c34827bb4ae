import { useState, type ReactNode } from 'react';

import { Chip, Chips } from '@/components/chips/Chip';
import { AfterFirstPaint } from '@/components/layout/AfterFirstPaint';
import { Card } from '@/components/layout/Card';
import { chartData } from '@/libs/chart/chart-data';
import type { Interval } from '@/libs/chart/frame';
import { panned, zoomed } from '@/libs/chart/zoom';
import { outlookOf } from '@/libs/journal/outlook';
import type { BatchLog } from '@/libs/records/batch-log';
import { useBatchLog } from '@/providers/journal';

import { Chart } from './Chart';
import { ComparePicker } from './ComparePicker';
import { CompareTable } from './CompareTable';
import { Legend } from './Legend';
import { Outlook } from './Outlook';

/** The fermentation chart with its forecast, legend and controls. */
export function Trend({ log }: { log: BatchLog }): ReactNode {
  const [wantTemperature, setWantTemperature] = useState(false);
  const [comparedId, setComparedId] = useState<string | null>(null);
  const [zoom, setZoom] = useState<Interval | null>(null);

  const compared = useBatchLog(comparedId) ?? null;
  const forecast = outlookOf(log);
  const hasTemperatures = log.readings.some(({ sampleTempC }) => sampleTempC !== null);
  const showTemperature = wantTemperature && hasTemperatures;
  const data = chartData(log, { forecast, compared, showTemperature });
  // Readings may have come or gone since the zoom was set.
  const view = zoom ? panned(zoom, 0, data.days) : data.days;

  function zoomToLatest(): void {
    const [from, to] = data.days;
    setZoom(zoomed(data.days, 3, ((data.gravity.xs.at(-1) ?? to) - from) / (to - from), data.days));
  }

  return (
    <Card>
      <Outlook forecast={forecast} brewDate={log.batch.brewDate} />
      <Chart log={log} data={data} view={view} onView={setZoom} />
      <Legend log={log} data={data} compared={compared} />

      <Chips>
        {view === data.days ? (
          <Chip raised icon="magnify-plus-outline" label="Zoom" onPress={zoomToLatest} />
        ) : (
          <Chip
            raised
            icon="magnify-minus-outline"
            label="Reset zoom"
            onPress={() => setZoom(null)}
          />
        )}
        {hasTemperatures && (
          <Chip
            raised
            icon="thermometer"
            label="Temp"
            selected={showTemperature}
            onPress={() => setWantTemperature(!showTemperature)}
          />
        )}
        <AfterFirstPaint>
          <ComparePicker batchId={log.batch.id} compared={compared} onPick={setComparedId} />
        </AfterFirstPaint>
      </Chips>
      {compared && <CompareTable log={log} compared={compared} />}
    </Card>
  );
}
