/** Every stored photo has a new name, so that no write replaces a file in use. */
export function createPhotoFileName(createId: () => string): string {
  return `${createId()}.jpg`;
}
