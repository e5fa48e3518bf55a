import { createAudio } from './audio';
import { clock } from './clock';
import { files } from './files';
import { keepAwake } from './keepAwake';
import { keyValueStorage } from './keyValueStorage';
import { readLocale } from './locale';
import { createNotifications } from './notifications';
import { photoPicker } from './photoPicker';
import { photoStore } from './photoStore';
import { random } from './random';
import type { Services } from './services';
import { speech } from './speech';
import { openSqlConnection } from './sqlite';
import { textSharing } from './textSharing';
import { tokenStorage } from './tokenStorage';

/** The adapters that both entry points use on a phone. */
export function createDeviceServices(): Omit<
  Services,
  'billing' | 'haptics' | 'shareApi'
> {
  return {
    openSqlConnection,
    keyValueStorage,
    clock,
    random,
    locale: readLocale(),
    speech,
    audio: createAudio(),
    keepAwake,
    notifications: createNotifications(),
    photoPicker,
    photoStore,
    files,
    tokenStorage,
    textSharing,
  };
}
