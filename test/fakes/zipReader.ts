import { gzipSync, unzipSync, type UnzipFileInfo } from 'fflate';

const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const CENTRAL_HEADER_FLAGS_OFFSET = 8;
const CENTRAL_HEADER_CRC_OFFSET = 16;

export interface ZipEntry extends UnzipFileInfo {
  isEncrypted: boolean;
  crc32: number;
}

function readUint32(bytes: Uint8Array, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length).getUint32(offset, true);
}

/** fflate exports no CRC-32 function, but a gzip stream ends with the CRC-32 and the size. */
function computeCrc32(bytes: Uint8Array): number {
  const stream = gzipSync(bytes, { level: 0 });
  return readUint32(stream, stream.length - 8);
}

/** Adds the two fields that fflate omits, from the central directory at the end of `archive`. */
export function listZipEntries(archive: Uint8Array): ZipEntry[] {
  const files: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter: (file) => {
      files.push(file);
      return false;
    },
  });

  let headerOffset = archive.length - 4;
  const entries = files.reverse().map((file) => {
    do headerOffset -= 1;
    while (readUint32(archive, headerOffset) !== CENTRAL_HEADER_SIGNATURE);
    return {
      ...file,
      isEncrypted: (archive[headerOffset + CENTRAL_HEADER_FLAGS_OFFSET] & 1) === 1,
      crc32: readUint32(archive, headerOffset + CENTRAL_HEADER_CRC_OFFSET),
    };
  });
  return entries.reverse();
}

/** Returns the selected files by entry name. Throws when one fails its checksum. */
export function extractZipEntries(
  archive: Uint8Array,
  isSelected: (entryName: string) => boolean,
): Record<string, Uint8Array> {
  const files = unzipSync(archive, { filter: ({ name }) => isSelected(name) });
  for (const { name, crc32 } of listZipEntries(archive)) {
    if (isSelected(name) && computeCrc32(files[name]) !== crc32) {
      throw new Error(`CRC-32 mismatch in entry ${name}`);
    }
  }
  return files;
}
