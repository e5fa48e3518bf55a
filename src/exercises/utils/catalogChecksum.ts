/**
 * SHA-256 of the compact JSON of catalog.json; a test verifies it. A device
 * seeds the built-in exercises only when its stored checksum differs.
 */
export const CATALOG_CHECKSUM =
  '17b215293d531b49a602e2a78220f53a22c529df361eee73214816af59790c2b';
