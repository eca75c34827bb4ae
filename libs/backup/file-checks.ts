import { Problem } from '@/libs/errors/problem';

import { formatBytes } from './file-text';

/** "GYLE", in the place that SQLite keeps for a file's owner. */
export const APPLICATION_ID = 0x47594c45;

// The header's layout: https://www.sqlite.org/fileformat.html#the_database_header
export const HEADER_BYTES = 100;
const MAGIC = 'SQLite format 3\0';
const AT = { pageSize: 16, pageCount: 28, userVersion: 60, applicationId: 68 };

const NOT_OURS = 'That file is not a Gylebook backup. Choose one whose name ends in .gylebook.';
const CUT_SHORT = 'That backup is cut short. Copy or download it again, then choose the new copy.';
const NEWER = 'That backup is from a newer version of Gylebook. Update the app to restore it.';

export function checkSize(bytes: number, limit: number): void {
  if (bytes <= limit) return;
  throw new Problem(
    `At ${formatBytes(bytes)}, that is too large. A backup can be up to ${formatBytes(limit)} here.`,
  );
}

/** Throws, naming the cause, unless a file that starts like this is a whole backup we can read. */
export function checkHeader(header: Uint8Array, fileBytes: number, ownVersion: number): void {
  const start = header.subarray(0, MAGIC.length);
  if (start.some((byte, at) => byte !== MAGIC.charCodeAt(at))) throw new Problem(NOT_OURS);
  if (header.length < HEADER_BYTES) throw new Problem(CUT_SHORT);

  const view = new DataView(header.buffer, header.byteOffset, HEADER_BYTES);
  if (view.getUint32(AT.applicationId) !== APPLICATION_ID) throw new Problem(NOT_OURS);
  if (view.getUint32(AT.userVersion) > ownVersion) throw new Problem(NEWER);
  const wholeBytes = view.getUint16(AT.pageSize) * view.getUint32(AT.pageCount);
  if (fileBytes < wholeBytes) throw new Problem(CUT_SHORT);
}
