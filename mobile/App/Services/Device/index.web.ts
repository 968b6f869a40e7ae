import { v4 as newId } from 'uuid';
import { appState } from './appState';
import { files } from './Browser/files';
import { passkeys } from './Browser/passkeys';
import { secureStore } from './Browser/secureStore';
import type { Device } from './Device';
import { locale } from './locale';
import { previewAbilities } from './Pretend/previewPhone';
import { storage } from './storage';

export const device: Device = {
  ...previewAbilities,
  platform: 'web',
  model: 'Browser',
  newId: () => newId(),
  storage,
  secureStore,
  locale,
  appState,
  files,
  passkeys,
};
