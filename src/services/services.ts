import type { SqlConnection } from '../database/connection';
import type { Audio } from './audio';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keepAwake';
import type { KeyValueStorage } from './keyValueStorage';
import type { Locale } from './locale';
import type { Notifications } from './notifications';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';
import type { Random } from './random';
import type { ShareApi } from './shareApi';
import type { Speech } from './speech';
import type { TextSharing } from './textSharing';
import type { TokenStorage } from './tokenStorage';

/** Every device capability that the app uses. An entry point supplies them. */
export interface Services {
  openSqlConnection: () => Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  random: Random;
  locale: Locale;
  billing: Billing;
  speech: Speech;
  audio: Audio;
  haptics: Haptics;
  keepAwake: KeepAwake;
  notifications: Notifications;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  files: Files;
  shareApi: ShareApi;
  tokenStorage: TokenStorage;
  textSharing: TextSharing;
}
