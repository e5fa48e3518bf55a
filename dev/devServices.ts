import { Platform } from 'react-native';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { createShareApi } from '../src/services/shareApi';
import { createBrowserFiles } from './browser/browserFiles';
import { createBrowserPhotoServices } from './browser/browserPhotos';
import { getDevApiUrl } from './devApiUrl';
import { createFakeAudio } from './fakes/fakeAudio';
import { createFakeBilling, type FakeBilling } from './fakes/fakeBilling';
import { createFakeHaptics } from './fakes/fakeHaptics';
import { createFakeKeepAwake } from './fakes/fakeKeepAwake';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakes/fakeNotifications';
import {
  createFakeTextSharing,
  type FakeTextSharing,
} from './fakes/fakeTextSharing';
import { createFakeTokenStorage } from './fakes/fakeTokenStorage';
import {
  createRecordingSpeech,
  type RecordingSpeech,
} from './fakes/recordingSpeech';
import {
  createSimulatedNetwork,
  type SimulatedNetwork,
} from './fakes/simulatedNetwork';

/** Stand-ins for what a browser lacks. */
interface BrowserServices
  extends
    Pick<Services, 'audio' | 'keepAwake' | 'files' | 'tokenStorage'>,
    ReturnType<typeof createBrowserPhotoServices> {
  notifications: FakeNotifications;
  textSharing: FakeTextSharing;
}

export interface DevServices extends Services {
  billing: FakeBilling;
  speech: RecordingSpeech;
  network: SimulatedNetwork;
  /** Null on a phone. */
  browserServices: BrowserServices | null;
}

export function createDevServices(): DevServices {
  const deviceServices = createDeviceServices();
  const { clock, speech, keyValueStorage, textSharing } = deviceServices;
  const network = createSimulatedNetwork();
  const browserServices =
    Platform.OS === 'web'
      ? {
          audio: createFakeAudio(),
          keepAwake: createFakeKeepAwake(),
          notifications: createFakeNotifications(clock),
          files: createBrowserFiles(),
          tokenStorage: createFakeTokenStorage(keyValueStorage),
          textSharing: createFakeTextSharing(textSharing),
          ...createBrowserPhotoServices(),
        }
      : null;
  return {
    ...deviceServices,
    ...browserServices,
    browserServices,
    billing: createFakeBilling(clock),
    haptics: createFakeHaptics(),
    speech: createRecordingSpeech(speech),
    network,
    shareApi: createShareApi(getDevApiUrl(), network.fetchResponse),
  };
}
