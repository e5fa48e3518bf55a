import { randomUUID } from 'node:crypto';
import { createFakeAudio } from '../../dev/fakes/fakeAudio';
import { createFakeBilling } from '../../dev/fakes/fakeBilling';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeFiles } from '../../dev/fakes/fakeFiles';
import { createFakeHaptics } from '../../dev/fakes/fakeHaptics';
import { createFakeKeepAwake } from '../../dev/fakes/fakeKeepAwake';
import { createFakeKeyValueStorage } from '../../dev/fakes/fakeKeyValueStorage';
import { createFakeNotifications } from '../../dev/fakes/fakeNotifications';
import { createFakePhotoPicker } from '../../dev/fakes/fakePhotoPicker';
import { createFakePhotoStore } from '../../dev/fakes/fakePhotoStore';
import { createFakeShareApi } from '../../dev/fakes/fakeShareApi';
import { createFakeTextSharing } from '../../dev/fakes/fakeTextSharing';
import { createFakeTokenStorage } from '../../dev/fakes/fakeTokenStorage';
import { createNodeSqlConnection } from '../../dev/fakes/nodeSqlConnection';
import { createRecordingSpeech } from '../../dev/fakes/recordingSpeech';

/** One simulated phone, at 18:00 local time on Friday 8 January 2027. */
export function createTestServices(overrides = {}) {
  const connection = createNodeSqlConnection();
  const clock = createFakeClock(new Date(2027, 0, 8, 18));
  let seed = 0;
  return {
    openSqlConnection: async () => connection,
    keyValueStorage: createFakeKeyValueStorage(),
    clock,
    random: { createId: () => randomUUID(), createSeed: () => ++seed },
    locale: { measurementSystem: 'metric', firstWeekday: 1 },
    billing: createFakeBilling(clock),
    speech: createRecordingSpeech(),
    audio: createFakeAudio(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    notifications: createFakeNotifications(clock),
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
    files: createFakeFiles(),
    shareApi: createFakeShareApi(clock, randomUUID),
    tokenStorage: createFakeTokenStorage(createFakeKeyValueStorage()),
    textSharing: createFakeTextSharing(),
    ...overrides,
  };
}
