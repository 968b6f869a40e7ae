export { parseServerAddress } from './serverAddress';
export { createSessionKeeper, type Session, type SessionKeeper } from './sessionKeeper';
