// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { v4 as newId } from 'uuid';
import { appState } from './appState';
import type { Device } from './Device';
import { locale } from './locale';
import { bonds, mediaKeys, screenOffScan } from './Phone/extras';
import { files } from './Phone/files';
import { location } from './Phone/location';
import { notifications } from './Phone/Notifee';
import { model, os } from './Phone/os';
import { passkeys } from './Phone/passkeys';
import { permissions } from './Phone/permissions';
import { secureStore } from './Phone/secureStore';
import { storage } from './storage';

export const device: Device = {
  platform: os.name,
  os: () => os,
  model,
  newId: () => newId(),
  storage,
  secureStore,
  locale,
  appState,
  permissions,
  notifications,
  location,
  files,
  passkeys,
  mediaKeys,
  bonds,
  screenOffScan,
};
