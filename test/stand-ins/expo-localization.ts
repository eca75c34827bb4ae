import { device } from './device';

export const getLocales = () => [device.locale];
