// Made-up batches for screenshots and benchmarks. Nothing here ships in the app.
import { styleLibrary } from '@/libs/catalogue/styles';
import { yeastLibrary } from '@/libs/catalogue/yeasts';
import { addDays, MS_PER_DAY, toMinute, type CalendarDate } from '@/libs/dates/calendar';
import { STATUSES, type Batch } from '@/libs/records/batch';
import type { BatchLog } from '@/libs/records/batch-log';

import { plainBatch, plainReading } from './plain-records';

interface Sketch extends Partial<Batch> {
  id: string;
  name: string;
  daysAgo: number;
  readings?: [day: number, sg: number, tempC?: number, note?: string][];
  captions?: string[];
  scores?: [day: number, score: number][];
}

function logOf(
  { daysAgo, readings = [], captions = [], scores = [], ...fields }: Sketch,
  today: CalendarDate,
): BatchLog {
  const brewDate = addDays(today, -daysAgo);
  const at = (day: number): string =>
    toMinute(new Date(Date.parse(`${brewDate}T08:10:00Z`) + day * MS_PER_DAY));
  const updatedAt = at(Math.min(0, daysAgo - 1));
  const child = (
    kind: string,
    index: number,
  ): { id: string; batchId: string; updatedAt: string } => ({
    id: `${fields.id}-${kind}-${index}`,
    batchId: fields.id,
    updatedAt,
  });
  return {
    batch: plainBatch({ brewDate, createdAt: updatedAt, updatedAt, ...fields }),
    readings: readings.map(([day, sg, sampleTempC = null, note = ''], index) =>
      plainReading(sg, {
        ...child('reading', index),
        takenAt: at(day),
        createdAt: updatedAt,
        sampleTempC,
        note,
      }),
    ),
    photos: captions.map((caption, index) => ({
      ...child('photo', index),
      fileUri: `photos/${fields.id}-${index}.jpg`,
      caption,
      takenAt: at(index),
    })),
    tastings: scores.map(([day, score], index) => ({
      ...child('tasting', index),
      date: addDays(brewDate, day),
      score,
      aroma: 'Toffee, orange peel, a little earth.',
      appearance: 'Bright copper, tight off-white head.',
      flavor: 'Biscuit first, then a firm dry finish.',
      mouthfeel: 'Light, with soft carbonation.',
      overall: 'Brew again. Mash a touch warmer.',
    })),
  };
}

/** Readings along a plausible curve, with a little repeatable noise. */
function ferment(count: number, days: number, og: number, fg: number): Sketch['readings'] {
  return Array.from({ length: count }, (_, index) => {
    const day = (days * index) / (count - 1);
    const sg = fg + (og - fg) / (1 + (day / (days / 4)) ** 2.4) + Math.sin(index * 12.9) * 0.0003;
    return [day, Number(sg.toFixed(4)), Number((19 + 1.5 * Math.sin(day)).toFixed(1))];
  });
}

// prettier-ignore
const SHOWCASE: Sketch[] = [
  { id: 'spring-pils', name: 'Spring Pils', styleId: 'german-pils', status: 'planned', daysAgo: -9,
    targetOg: 1.047, targetFg: 1.01, hopIds: ['tettnanger'] },
  { id: 'harbour-light', name: 'Harbour Light', styleId: 'american-ipa', daysAgo: 5,
    targetOg: 1.062, targetFg: 1.011, hopIds: ['citra', 'cascade'], yeastId: 'fermentis-us-05',
    ingredientText: 'Pale ale malt with a little Munich.', processNotes: 'Whirlpool for twenty minutes.',
    readings: [[0, 1.062, 18], [1, 1.057, 19], [2, 1.043, 21], [3, 1.032, 21.5, 'Dry hopped'], [5, 1.021, 20]] },
  { id: 'night-shift', name: 'Night Shift', styleId: 'oatmeal-stout', daysAgo: 8,
    targetOg: 1.06, targetFg: 1.015, hopIds: ['fuggle'], yeastId: 'fermentis-s-04',
    readings: [[0, 1.06, 19], [2, 1.041, 17], [5, 1.03, 15], [8, 1.029, 14, 'Cold snap in the garage']] },
  { id: 'hedgerow', name: 'Hedgerow', styleId: 'saison', status: 'conditioning', daysAgo: 26,
    yeastId: 'fermentis-be-134',
    readings: [[0, 1.054], [2, 1.028], [5, 1.01], [8, 1.012, 24, 'Added elderflower syrup'], [14, 1.004], [20, 1.004]] },
  { id: 'copper-kettle', name: 'Copper Kettle', styleId: 'best-bitter', status: 'packaged', daysAgo: 54,
    targetOg: 1.043, targetFg: 1.011, hopIds: ['east-kent-goldings', 'fuggle'], yeastId: 'wyeast-1968',
    mashNotes: 'Single infusion, held for an hour. Slow run-off.',
    readings: [[0, 1.043], [1, 1.035], [3, 1.018], [6, 1.012], [9, 1.011]],
    captions: ['Mash in', 'High krausen', 'First pour'], scores: [[21, 36], [49, 41]] },
  { id: 'first-frost', name: 'First Frost', styleId: 'belgian-dubbel', status: 'packaged', daysAgo: 96,
    measuredOg: 1.066, measuredFg: 1.012, scores: [[80, 36]] },
  { id: 'long-wait', name: 'The Long Wait: heather honey mead for next midwinter’s table', status: 'archived',
    daysAgo: 300, targetFg: 1, readings: [[0, 1.11], [7, 1.064], [14, 1.036], [28, 1.02], [90, 1.02], [260, 1.02]] },
];

/** A few batches that between them show every state. */
export function showcaseJournal(today: CalendarDate): BatchLog[] {
  return SHOWCASE.map((sketch) => logOf(sketch, today));
}

/** Batches named "Brew 1", "Brew 2" and so on, newest first, each with 15 readings. */
export function bulkJournal(today: CalendarDate, batches: number, photosEach = 0): BatchLog[] {
  const [styles, yeasts] = [styleLibrary().items, yeastLibrary().items];
  return Array.from({ length: batches }, (_, index) => {
    const style = styles[(index * 7) % styles.length];
    const sketch: Sketch = {
      id: `brew-${index + 1}`,
      name: `Brew ${index + 1}`,
      daysAgo: 15 + index * 7,
      status: STATUSES[index < 3 ? 2 : index < 5 ? 3 : 4],
      styleId: style?.id,
      yeastId: yeasts[(index * 11) % yeasts.length]?.id,
      hopIds: ['cascade', 'saaz'],
      mashNotes: 'Single infusion, held for an hour, then a slow batch sparge.',
      readings: ferment(15, 14, style?.ogMax ?? 1.05, style?.fgMax ?? 1.01),
      captions: Array.from({ length: photosEach }, (_photo, number) => `Photo ${number + 1}`),
      scores: index < 5 ? [] : [[30, 25 + (index % 20)]],
    };
    return logOf(sketch, today);
  });
}

/** One fermenting batch with as many readings as asked for, named after that number. */
export function sensorLog(today: CalendarDate, readings: number): BatchLog {
  const recipe = { styleId: 'american-ipa', yeastId: 'fermentis-us-05', targetFg: 1.011 };
  const log = { daysAgo: 8, readings: ferment(readings, 7, 1.062, 1.011) };
  return logOf({ id: `log-${readings}`, name: `Log of ${readings}`, ...recipe, ...log }, today);
}
