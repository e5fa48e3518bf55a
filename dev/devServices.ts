import { Platform } from 'react-native';
import { createDeviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/services';
import { createBrowserFiles } from './browser/browserFiles';
import { createBrowserPhotoServices } from './browser/browserPhotos';
import { createFakeAudio } from './fakes/fakeAudio';
import { createFakeBilling, type FakeBilling } from './fakes/fakeBilling';
import { createFakeHaptics } from './fakes/fakeHaptics';
import { createFakeKeepAwake } from './fakes/fakeKeepAwake';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './fakes/fakeNotifications';
import {
  createRecordingSpeech,
  type RecordingSpeech,
} from './fakes/recordingSpeech';

/** Stand-ins for what a browser lacks. */
interface BrowserServices
  extends
    Pick<Services, 'audio' | 'keepAwake' | 'files'>,
    ReturnType<typeof createBrowserPhotoServices> {
  notifications: FakeNotifications;
}

export interface DevServices extends Services {
  billing: FakeBilling;
  speech: RecordingSpeech;
  /** Null on a phone. */
  browserServices: BrowserServices | null;
}

export function createDevServices(): DevServices {
  const deviceServices = createDeviceServices();
  const { clock, speech } = deviceServices;
  const browserServices =
    Platform.OS === 'web'
      ? {
          audio: createFakeAudio(),
          keepAwake: createFakeKeepAwake(),
          notifications: createFakeNotifications(clock),
          files: createBrowserFiles(),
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
  };
}
