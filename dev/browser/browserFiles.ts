import type { Files } from '../../src/services/files';
import { createFakeFiles } from '../fakes/fakeFiles';

export function createBrowserFiles(): Files {
  return createFakeFiles();
}
