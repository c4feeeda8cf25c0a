import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export const screenWakeLock = {
  acquire: () => activateKeepAwakeAsync(),
  release: () => deactivateKeepAwake(),
};
