/**
 * SHA-256 of the compact JSON of catalog.json; a test verifies it. A device
 * seeds the built-in exercises only when its stored checksum differs.
 */
export const CATALOG_CHECKSUM =
  '637c0e8a408d32b5b60038f5f11b4bebf33af6166434587a69367c298fe0dcb7';
