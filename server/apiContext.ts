import type { Mailer } from './mailer';
import type { ApiSettings } from './settings';
import type { Store } from './store/store';

/** Everything that the routes depend on. An entry point supplies it. */
export interface ApiContext {
  store: Store;
  mailer: Mailer;
  settings: ApiSettings;
  /** The HMAC key of sign-in codes. */
  signInSecret: string;
  /** Epoch milliseconds. */
  getCurrentTime: () => number;
}
