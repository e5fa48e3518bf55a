import type { PhotoPicker } from '../../src/services/photoPicker';

export function createFakePhotoPicker(): PhotoPicker {
  return { pickPhoto: async () => ({ status: 'cancelled' }) };
}
