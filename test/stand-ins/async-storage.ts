import { device } from './device';

export default {
  async getItem(key: string) {
    device.beforeStep(`settings read`);
    return device.keyValues.get(key) ?? null;
  },
  async setItem(key: string, value: string) {
    device.beforeStep(`settings write`);
    device.keyValues.set(key, value);
  },
};
