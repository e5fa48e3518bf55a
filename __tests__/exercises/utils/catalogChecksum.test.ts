import { createHash } from 'node:crypto';
import catalog from '../../../src/assets/exercises/catalog.json';
import { CATALOG_CHECKSUM } from '../../../src/exercises/utils/catalogChecksum';

describe('CATALOG_CHECKSUM', () => {
  it('is the SHA-256 of the compact JSON of catalog.json', () => {
    const expectedChecksum = createHash('sha256')
      .update(JSON.stringify(catalog))
      .digest('hex');

    expect(CATALOG_CHECKSUM).toBe(expectedChecksum);
  });
});
