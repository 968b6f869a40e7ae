export { eraseOfflineCache, restoreOfflineCache, startSavingOfflineCache } from './offlineCache';
export { createQueryClient, keptOffline } from './queryClient';
export { startSensorCache, type SensorCache } from './sensorCache';
