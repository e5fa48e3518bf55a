/**
 * SHA-256 of the compact JSON of catalog.json; a test verifies it. A device
 * seeds the built-in exercises only when its stored checksum differs.
 */
export const CATALOG_CHECKSUM =
  '2d0a3840eb2734e010d6174a66ef44214c063b645506cb05310269bece36b2fa';
