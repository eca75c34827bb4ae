import AsyncStorage from '@react-native-async-storage/async-storage';

import { rethrowStorageError } from '@/libs/errors/problem';
import { salvageSettings } from '@/libs/records/settings';
import type { SettingsRecord } from '@/services/repository';

const KEY = 'gylebook.settings';
const VERSION = 1;

export const settingsRecord: SettingsRecord = {
  async get(defaults) {
    const stored = await AsyncStorage.getItem(KEY);
    try {
      return salvageSettings(JSON.parse(stored ?? '{}'), defaults);
    } catch {
      return defaults;
    }
  },

  save: (settings) =>
    AsyncStorage.setItem(KEY, JSON.stringify({ version: VERSION, ...settings })).catch(
      rethrowStorageError,
    ),
};
