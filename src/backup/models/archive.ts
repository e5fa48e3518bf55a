export const BACKUP_JSON_PATH = 'backup.json';
export const LOGS_CSV_PATH = 'logs.csv';
export const PHOTO_DIRECTORY_PATH = 'photos/';

export const BYTES_PER_MB = 1_000_000;
export const MAX_ARCHIVE_MB = 500;

export type ByteReader = () => Promise<Uint8Array>;

/** Keyed by path. An entry is read only when it is needed. */
export type ArchiveEntries = Map<string, ByteReader>;
