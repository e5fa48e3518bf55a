import JSZip from 'jszip';

/** The position of `weight` in a set of backup.json. */
export const WEIGHT_INDEX = 3;

export async function readZipText(zipBytes, path) {
  return (await JSZip.loadAsync(zipBytes)).file(path).async('string');
}

/** `contentsByPath` holds strings or bytes. */
export function createZip(contentsByPath, options = {}) {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(contentsByPath)) {
    zip.file(path, content);
  }
  return zip.generateAsync({ type: 'uint8array', ...options });
}

/** `editText` returns the new content of backup.json, as a string or bytes. */
export async function editJsonText(zipBytes, editText) {
  const zip = await JSZip.loadAsync(zipBytes);
  zip.file('backup.json', editText(await readZipText(zipBytes, 'backup.json')));
  return zip.generateAsync({ type: 'uint8array' });
}

export function editBackup(zipBytes, mutateBackup) {
  return editJsonText(zipBytes, text => {
    const backup = JSON.parse(text);
    mutateBackup(backup);
    return JSON.stringify(backup);
  });
}
