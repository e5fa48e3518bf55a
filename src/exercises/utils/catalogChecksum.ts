/**
 * SHA-256 of the compact JSON of catalog.json; a test verifies it. A device
 * seeds the built-in exercises only when its stored checksum differs.
 */
export const CATALOG_CHECKSUM =
  'fe87261b54768f99ef4eb9451d49c397cf2fcffdb5faa6f9544ca96a1ade95a6';
