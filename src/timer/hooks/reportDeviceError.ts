/** A workout continues without its sound, wake lock or notifications. */
export function reportDeviceError(error: unknown): void {
  console.warn('A device service failed during a workout', error);
}
