import type { BatchSeed } from '@/libs/journal/batch-form';
import type { Tab } from '@/libs/records/settings';

/** Every screen, and what it is opened with. */
export type Routes = {
  Styles: undefined;
  Style: { id: string };
  Ingredients: undefined;
  Hop: { id: string };
  Yeast: { id: string };
  Calculators: undefined;
  Calculator: { id: string };
  Batches: undefined;
  Batch: { batchId: string };
  Readings: { batchId: string };
  Photos: { batchId: string };
  /** `again` is the id of a batch to copy the recipe from. */
  NewBatch: ({ again?: string } & BatchSeed) | undefined;
  EditBatch: { batchId: string };
  ReadingForm: { batchId: string; id?: string };
  TastingForm: { batchId: string; id?: string };
  AddPhoto: { batchId: string };
  Photo: { batchId: string; id: string };
  Settings: undefined;
  About: undefined;
  NotFound: undefined;
};

export type RouteName = keyof Routes;

export interface ScreenProps<Name extends RouteName> {
  route: { params: Routes[Name] };
}

/** Each screen's address, and the tab that a link to it opens in. */
export const ADDRESSES: Record<RouteName, { path: string; tab: Tab }> = {
  Styles: { path: 'styles', tab: 'styles' },
  Style: { path: 'styles/:id', tab: 'styles' },
  Ingredients: { path: 'ingredients', tab: 'ingredients' },
  Hop: { path: 'hops/:id', tab: 'ingredients' },
  Yeast: { path: 'yeasts/:id', tab: 'ingredients' },
  Calculators: { path: 'calculators', tab: 'calculators' },
  Calculator: { path: 'calculators/:id', tab: 'calculators' },
  Batches: { path: 'batches', tab: 'batches' },
  Batch: { path: 'batches/:batchId', tab: 'batches' },
  Readings: { path: 'batches/:batchId/readings', tab: 'batches' },
  Photos: { path: 'batches/:batchId/photos', tab: 'batches' },
  NewBatch: { path: 'batches/new', tab: 'batches' },
  EditBatch: { path: 'batches/:batchId/edit', tab: 'batches' },
  ReadingForm: { path: 'batches/:batchId/reading/:id?', tab: 'batches' },
  TastingForm: { path: 'batches/:batchId/tasting/:id?', tab: 'batches' },
  AddPhoto: { path: 'batches/:batchId/photos/new', tab: 'batches' },
  Photo: { path: 'batches/:batchId/photos/:id', tab: 'batches' },
  Settings: { path: 'settings', tab: 'settings' },
  About: { path: 'settings/about', tab: 'settings' },
  NotFound: { path: '*', tab: 'batches' },
};

/** The screen at the bottom of each tab's stack. Its name is the tab's label. */
export const FIRST_SCREENS = {
  styles: 'Styles',
  ingredients: 'Ingredients',
  calculators: 'Calculators',
  batches: 'Batches',
  settings: 'Settings',
} as const satisfies Record<Tab, RouteName>;
