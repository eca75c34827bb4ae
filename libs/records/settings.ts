import { z } from 'zod/v3';

import type { Limits } from '@/libs/units/limits';
import { GRAVITY_UNITS, MASS_UNITS, TEMP_UNITS, VOLUME_UNITS } from '@/libs/units/quantities';

import { instant } from './common';

export const TABS = ['styles', 'ingredients', 'calculators', 'batches', 'settings'] as const;
export type Tab = (typeof TABS)[number];

export const BRIX_FACTOR: Limits = { quantity: 'factor', min: 0.9, max: 1.2 };
export const CALIBRATION_TEMPERATURE: Limits = { quantity: 'temperature', min: 10, max: 30 };

const within = ({ min, max }: Limits): z.ZodNumber => z.number().min(min).max(max);

const settingsSchema = z.object({
  gravityUnit: z.enum(GRAVITY_UNITS),
  tempUnit: z.enum(TEMP_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  massUnit: z.enum(MASS_UNITS),
  theme: z.enum(['system', 'light', 'dark']),
  startTab: z.enum(TABS),
  brixWCF: within(BRIX_FACTOR),
  calibTempC: within(CALIBRATION_TEMPERATURE),
  lastBackupAt: instant.nullable(),
  /** Null until the user first changes a setting. */
  updatedAt: instant.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A setting that the user chooses, unlike the dates that the app notes beside them. */
export type Preference = Exclude<keyof Settings, 'lastBackupAt' | 'updatedAt'>;

export function preferencesIn(settings: Partial<Settings>): Preference[] {
  const keys = Object.keys(settings) as (keyof Settings)[];
  return keys.filter((key) => key !== 'lastBackupAt' && key !== 'updatedAt');
}

/** @param region The device's ISO 3166 region code. */
export function defaultSettings(region: string | null): Settings {
  const us = region === 'US';
  return {
    gravityUnit: 'sg',
    tempUnit: us ? 'f' : 'c',
    volumeUnit: us ? 'gal' : 'l',
    massUnit: us ? 'lb' : 'kg',
    theme: 'system',
    startTab: 'batches',
    brixWCF: 1.04,
    calibTempC: 20,
    lastBackupAt: null,
    updatedAt: null,
  };
}

/** Keeps every sound field of a stored record. A damaged one falls back alone. */
export function salvageSettings(stored: unknown, fallback: Settings): Settings {
  const sound = Object.entries(settingsSchema.shape)
    .map(([key, field]) => [key, field.safeParse(Object(stored)[key]).data])
    .filter(([, value]) => value !== undefined);
  return { ...fallback, ...Object.fromEntries(sound) };
}
