/**
 * SHA-256 of the compact JSON of catalog.json; a test verifies it. A device
 * seeds the built-in exercises only when its stored checksum differs.
 */
export const CATALOG_CHECKSUM =
  'd8f7ce6c9b91dae03fbd252425af245ece44a0c2173475915302e2f6c933bc79';
