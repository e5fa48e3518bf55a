export const IMPORT_LINK_PREFIX = 'repertoire://import/';

export function formatShareMessage(workoutName: string, code: string): string {
  return [
    `Try my workout “${workoutName}” in Repertoire.`,
    `Import code: ${code}`,
    IMPORT_LINK_PREFIX + code,
  ].join('\n');
}
