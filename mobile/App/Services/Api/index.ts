export { createApi, type Api } from './api';
export { ApiError, isRefusal } from './ApiError';
export { createCorrectedClock } from './correctedClock';
export { startReconnection } from './reconnection';
