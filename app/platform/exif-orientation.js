const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1 = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const ENTRY_SIZE_BYTES = 12;

/** Includes the marker, length and signature of an APP1 segment; an 8-byte TIFF header follows. */
const SEGMENT_HEADER_SIZE_BYTES = 10;

function readOrientationTag(view, tiffOffset) {
  const isLittleEndian = view.getUint16(tiffOffset) === LITTLE_ENDIAN_MARK;
  const entriesOffset = tiffOffset + view.getUint32(tiffOffset + 4, isLittleEndian) + 2;
  const maxEntryCount = Math.floor((view.byteLength - entriesOffset) / ENTRY_SIZE_BYTES);
  for (let index = 0; index < maxEntryCount && index < view.getUint16(entriesOffset - 2, isLittleEndian); index++) {
    const entryOffset = entriesOffset + index * ENTRY_SIZE_BYTES;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
}

/** Returns the EXIF orientation (1..8) of a JPEG, or null for another format and for missing or damaged metadata. */
export function readExifOrientation(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const maxOffset = view.byteLength - SEGMENT_HEADER_SIZE_BYTES - 8;
  if (maxOffset < 0 || view.getUint16(0) !== START_OF_IMAGE) {
    return null;
  }
  let offset = 2;
  while (offset <= maxOffset && view.getUint16(offset) !== START_OF_SCAN) {
    if (view.getUint16(offset) === APP1 && view.getUint32(offset + 4) === EXIF_SIGNATURE) {
      return readOrientationTag(view, offset + SEGMENT_HEADER_SIZE_BYTES);
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}
