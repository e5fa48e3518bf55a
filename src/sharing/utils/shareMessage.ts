import { URL_SCHEME } from '../../constants/appConfig';

export const IMPORT_LINK_PREFIX = `${URL_SCHEME}://import/`;

export function formatShareMessage(workoutName: string, code: string): string {
  return [
    `Try my workout “${workoutName}” in Repertoire.`,
    `Import code: ${code}`,
    IMPORT_LINK_PREFIX + code,
  ].join('\n');
}
