/**
 * SHA-256 of the compact JSON of catalog.json; a test verifies it. A device
 * seeds the built-in exercises only when its stored checksum differs.
 */
export const CATALOG_CHECKSUM =
  'd2354316f8817e51981276a28dd9d2e4dfc7261364a1e3b3567539ada89096c2';
