import type { Files } from '../../src/services/files';

export function createFakeFiles(): Files {
  return { pickFile: async () => null };
}
