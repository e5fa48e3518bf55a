/**
 * SHA-256 of the compact JSON of catalog.json; a test verifies it. A device
 * seeds the built-in exercises only when its stored checksum differs.
 */
export const CATALOG_CHECKSUM =
  'c5ce47b8ab2d7cdde992f4df3ec6d73a952171455bd036e763643b15b42b5f46';
