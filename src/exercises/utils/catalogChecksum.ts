/**
 * SHA-256 of the compact JSON of catalog.json; a test verifies it. A device
 * seeds the built-in exercises only when its stored checksum differs.
 */
export const CATALOG_CHECKSUM =
  '0fbf8f652543552117d0225d96bd874d8e5e8b70eb752009570565247b6a1ef9';
