import AsyncStorage from '@react-native-async-storage/async-storage';

import { rethrowStorageError } from '@/libs/errors/problem';
import { salvageSettings, type Settings } from '@/libs/records/settings';
import type { SettingsRecord } from '@/services/repository';

const KEY = 'gylebook.settings';
const VERSION = 1;

export function encodeSettings(settings: Settings): string {
  return JSON.stringify({ version: VERSION, ...settings });
}

export function decodeSettings(json: string, fallback: Settings): Settings {
  try {
    return salvageSettings(JSON.parse(json), fallback);
  } catch {
    return fallback;
  }
}

export const settingsRecord: SettingsRecord = {
  get: async (defaults) => decodeSettings((await AsyncStorage.getItem(KEY)) ?? '{}', defaults),
  save: (settings) =>
    AsyncStorage.setItem(KEY, encodeSettings(settings)).catch(rethrowStorageError),
};
