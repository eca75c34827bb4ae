import { device } from './device';

export const PermissionStatus = { DENIED: 'denied' };

const resultOf = (picked: typeof device.nextPick) =>
  picked === 'cancel' ? { canceled: true, assets: null } : { canceled: false, assets: [picked] };

export async function getCameraPermissionsAsync() {
  const status = device.camera === 'will-deny' ? 'undetermined' : device.camera;
  return { status, granted: status === 'granted' };
}

export async function requestCameraPermissionsAsync() {
  if (device.camera === 'will-deny') device.camera = 'denied';
  return getCameraPermissionsAsync();
}

export function launchImageLibraryAsync() {
  return new Promise(
    (resolve) => device.nextPick !== 'never-return' && resolve(resultOf(device.nextPick)),
  );
}

export async function launchCameraAsync() {
  if (device.camera !== 'granted') throw new Error('Missing camera permission');
  return launchImageLibraryAsync();
}

export async function getPendingResultAsync() {
  const pending = device.pendingPick;
  device.pendingPick = null;
  return pending && resultOf(pending);
}
