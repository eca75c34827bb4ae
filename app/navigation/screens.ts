import type { ComponentType } from 'react';

import { BatchScreen } from '@/app/batches/detail/BatchScreen';
import { EditBatchScreen } from '@/app/batches/edit/EditBatchScreen';
import { NewBatchScreen } from '@/app/batches/edit/NewBatchScreen';
import { BatchesScreen } from '@/app/batches/list/BatchesScreen';
import { AddPhotoScreen } from '@/app/batches/photos/AddPhotoScreen';
import { PhotoScreen } from '@/app/batches/photos/PhotoScreen';
import { PhotosScreen } from '@/app/batches/photos/PhotosScreen';
import { ReadingFormScreen } from '@/app/batches/readings/ReadingFormScreen';
import { ReadingsScreen } from '@/app/batches/readings/ReadingsScreen';
import { TastingFormScreen } from '@/app/batches/tastings/TastingFormScreen';
import { CalculatorScreen } from '@/app/calculators/CalculatorScreen';
import { CalculatorsScreen } from '@/app/calculators/CalculatorsScreen';
import { HopScreen } from '@/app/ingredients/hops/HopScreen';
import { IngredientsScreen } from '@/app/ingredients/IngredientsScreen';
import { YeastScreen } from '@/app/ingredients/yeasts/YeastScreen';
import { AboutScreen } from '@/app/settings/about/AboutScreen';
import { SettingsScreen } from '@/app/settings/SettingsScreen';
import { StyleScreen } from '@/app/styles/StyleScreen';
import { StylesScreen } from '@/app/styles/StylesScreen';

import { NotFoundScreen } from './NotFoundScreen';
import type { RouteName, ScreenProps } from './routes';

/** Each screen sits behind a function, so that its code is not run until it is first opened. */
export type ScreenTable = { [Name in RouteName]?: () => ComponentType<ScreenProps<Name>> };

/** Every tab's stack holds all of these, so a link never changes tab and Back retraces it. */
export const TAB_SCREENS: ScreenTable = {
  Styles: () => StylesScreen,
  Style: () => StyleScreen,
  Ingredients: () => IngredientsScreen,
  Hop: () => HopScreen,
  Yeast: () => YeastScreen,
  Calculators: () => CalculatorsScreen,
  Calculator: () => CalculatorScreen,
  Batches: () => BatchesScreen,
  Batch: () => BatchScreen,
  Readings: () => ReadingsScreen,
  Photos: () => PhotosScreen,
  Settings: () => SettingsScreen,
  About: () => AboutScreen,
  NotFound: () => NotFoundScreen,
};

/** These cover the tab bar, so the only way out of a form is past its guard. */
export const COVERING_SCREENS: ScreenTable = {
  NewBatch: () => NewBatchScreen,
  EditBatch: () => EditBatchScreen,
  ReadingForm: () => ReadingFormScreen,
  TastingForm: () => TastingFormScreen,
  AddPhoto: () => AddPhotoScreen,
  Photo: () => PhotoScreen,
};
