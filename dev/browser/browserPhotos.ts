import type { Services } from '../../src/services/services';
import { createFakePhotoPicker } from '../fakes/fakePhotoPicker';
import { createFakePhotoStore } from '../fakes/fakePhotoStore';

export function createBrowserPhotoServices(): Pick<
  Services,
  'photoPicker' | 'photoStore'
> {
  return {
    photoPicker: createFakePhotoPicker(),
    photoStore: createFakePhotoStore(),
  };
}
