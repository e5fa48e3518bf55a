import { BackupError } from '../models/BackupError';

// Signatures, lengths and field offsets of the ZIP format's records.
export const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  maxCommentLength: 0xffff,
  entryCountField: 10,
  directoryOffsetField: 16,
  /** In the ZIP64 locator, which precedes the end record. */
  zip64EndOffsetField: -12,
};
const ZIP64_END_RECORD = { entryCountField: 32, directoryOffsetField: 48 };
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  length: 46,
  flagsField: 8,
  unpackedSizeField: 24,
  nameLengthField: 28,
  extraLengthField: 30,
  commentLengthField: 32,
};
const EXTRA_RECORD = { zip64Id: 1, length: 4, dataLengthField: 2 };
const ENCRYPTION_FLAG = 0x1;
/** A field with this value is superseded by a 64-bit one. */
const ZIP64_MARKER = 0xffffffff;

interface DirectoryEntry {
  path: string;
  unpackedSize: number;
  isEncrypted: boolean;
}

/** Reads an unsigned little-endian integer. */
function readInteger(
  bytes: Uint8Array,
  offset: number,
  byteCount: number,
): number {
  return bytes
    .subarray(offset, offset + byteCount)
    .reduceRight((value, byte) => value * 256 + byte, 0);
}

/** Also true of a file that is truncated within its signature. */
export function hasZipSignature(firstBytes: Uint8Array): boolean {
  return firstBytes.every((byte, index) => byte === ZIP_SIGNATURE[index]);
}

function findEndOffset(zipBytes: Uint8Array): number {
  const lastOffset = zipBytes.length - END_RECORD.length;
  const firstOffset = Math.max(0, lastOffset - END_RECORD.maxCommentLength);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (readInteger(zipBytes, offset, 4) === END_RECORD.signature) {
      return offset;
    }
  }
  throw new BackupError('truncated');
}

function locateDirectory(zipBytes: Uint8Array): {
  offset: number;
  entryCount: number;
} {
  const endOffset = findEndOffset(zipBytes);
  const end = zipBytes.subarray(endOffset);
  const offset = readInteger(end, END_RECORD.directoryOffsetField, 4);
  if (offset !== ZIP64_MARKER) {
    return {
      offset,
      entryCount: readInteger(end, END_RECORD.entryCountField, 2),
    };
  }
  const zip64End = zipBytes.subarray(
    readInteger(zipBytes, endOffset + END_RECORD.zip64EndOffsetField, 8),
  );
  return {
    offset: readInteger(zip64End, ZIP64_END_RECORD.directoryOffsetField, 8),
    entryCount: readInteger(zip64End, ZIP64_END_RECORD.entryCountField, 8),
  };
}

function readZip64Size(extraRecords: Uint8Array): number {
  let record = extraRecords;
  while (record.length > 0) {
    if (readInteger(record, 0, 2) === EXTRA_RECORD.zip64Id) {
      return readInteger(record, EXTRA_RECORD.length, 8);
    }
    const dataLength = readInteger(record, EXTRA_RECORD.dataLengthField, 2);
    record = record.subarray(EXTRA_RECORD.length + dataLength);
  }
  throw new BackupError('corrupted');
}

/**
 * Reads the central directory, whose sizes and flags JSZip does not expose.
 * JSZip does reject an entry that unpacks to another size than it declares.
 */
export function readZipDirectory(zipBytes: Uint8Array): DirectoryEntry[] {
  const { offset, entryCount } = locateDirectory(zipBytes);
  const layout = DIRECTORY_RECORD;
  const entries: DirectoryEntry[] = [];
  let record = zipBytes.subarray(offset);
  while (entries.length < entryCount) {
    if (readInteger(record, 0, 4) !== layout.signature) {
      throw new BackupError('corrupted');
    }
    const flags = readInteger(record, layout.flagsField, 2);
    const size = readInteger(record, layout.unpackedSizeField, 4);
    const nameEnd =
      layout.length + readInteger(record, layout.nameLengthField, 2);
    const extraEnd = nameEnd + readInteger(record, layout.extraLengthField, 2);
    entries.push({
      path: new TextDecoder().decode(record.subarray(layout.length, nameEnd)),
      unpackedSize:
        size === ZIP64_MARKER
          ? readZip64Size(record.subarray(nameEnd, extraEnd))
          : size,
      isEncrypted: (flags & ENCRYPTION_FLAG) !== 0,
    });
    const commentLength = readInteger(record, layout.commentLengthField, 2);
    record = record.subarray(extraEnd + commentLength);
  }
  return entries;
}
