import { BackupError } from '../models/BackupError';

// Signatures, lengths and field offsets of the ZIP format's records.
const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  maxCommentLength: 0xffff,
  directoryOffsetField: 16,
};
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  length: 46,
  unpackedSizeField: 24,
  nameLengthField: 28,
  extraLengthField: 30,
  commentLengthField: 32,
};

function findDirectoryOffset(view: DataView): number | null {
  const lastOffset = view.byteLength - END_RECORD.length;
  const firstOffset = Math.max(0, lastOffset - END_RECORD.maxCommentLength);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (view.getUint32(offset, true) === END_RECORD.signature) {
      return view.getUint32(offset + END_RECORD.directoryOffsetField, true);
    }
  }
  return null;
}

/**
 * Sums the sizes in the ZIP's central directory, which JSZip does not expose.
 * JSZip does reject an entry that unpacks to another size than it declares.
 */
export function readUnpackedSize(zipBytes: Uint8Array): number {
  const { buffer, byteOffset, byteLength } = zipBytes;
  const view = new DataView(buffer, byteOffset, byteLength);
  let offset = findDirectoryOffset(view);
  if (offset === null) {
    const startsAsZip = zipBytes
      .subarray(0, LOCAL_HEADER_SIGNATURE.length)
      .every((byte, index) => byte === LOCAL_HEADER_SIGNATURE[index]);
    throw new BackupError(startsAsZip ? 'truncated' : 'foreign');
  }

  let unpackedSize = 0;
  while (
    offset + DIRECTORY_RECORD.length <= byteLength &&
    view.getUint32(offset, true) === DIRECTORY_RECORD.signature
  ) {
    const record: DataView = new DataView(buffer, byteOffset + offset);
    unpackedSize += record.getUint32(DIRECTORY_RECORD.unpackedSizeField, true);
    offset +=
      DIRECTORY_RECORD.length +
      record.getUint16(DIRECTORY_RECORD.nameLengthField, true) +
      record.getUint16(DIRECTORY_RECORD.extraLengthField, true) +
      record.getUint16(DIRECTORY_RECORD.commentLengthField, true);
  }
  return unpackedSize;
}
