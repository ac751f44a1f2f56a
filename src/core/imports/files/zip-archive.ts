import { sum } from "es-toolkit";
import { Unzip, UnzipInflate, unzipSync } from "fflate";

import type { YieldControl } from "@/core/imports/chunked-work";
import { assertSizeLimit, UnreadableFileError } from "@/core/imports/import-error";

export interface BinaryFile {
  name: string;
  bytes: Uint8Array;
}

const CHUNK_BYTE_COUNT = 8192;

/** The other files of an export hold account data, and are never unpacked. */
const NEEDED_PATHS = [
  /(^|\/)(watched|watchlist|ratings|diary|lists\/[^/]+)\.csv$/i,
  /(^|\/)(tracking-prod-records(-v2)?|(seen|rewatched)_episode|user_tv_show_data)\.csv$/i,
  /(^|\/)(watched-(history|movies|shows)|ratings-[a-z]+|lists-watchlist)(-\d+)?\.json$/i,
  /(^|\/)hidden-(calendar|dropped|progress-watched|recommendations)(-\d+)?\.json$/i,
  /(^|\/)cuemark[^/]*\.json$/i,
];
const IGNORED_DIRECTORY = /(^|\/)(deleted|orphaned|likes|__MACOSX)\//i;

export function isZipArchive({ bytes }: BinaryFile): boolean {
  // "PK", then 3 for a first entry or 5 for an empty archive.
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

/** Reads the unpacked size of each needed file from the central directory, without unpacking. */
function getNeededSizes(bytes: Uint8Array): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      const isNeeded = NEEDED_PATHS.some((pattern) => pattern.test(name));
      if (isNeeded && !IGNORED_DIRECTORY.test(name)) sizesByPath.set(name, originalSize);
      return false;
    },
  });
  return sizesByPath;
}

/** Creates a stream that unpacks the files of `sizesByPath`, and throws if a size is untrue. */
function createUnzipStream(
  sizesByPath: Map<string, number>,
  onFile: (file: BinaryFile) => void,
): Unzip {
  const stream = new Unzip((entry) => {
    const sizeBytes = sizesByPath.get(entry.name);
    if (sizeBytes === undefined) return;
    const bytes = new Uint8Array(sizeBytes);
    let offset = 0;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      bytes.set(chunk, offset);
      offset += chunk.length;
      if (isFinal && offset === sizeBytes) onFile({ name: entry.name, bytes });
    };
    entry.start();
  });
  stream.register(UnzipInflate);
  return stream;
}

/** Unpacks the needed files. `otherSizeBytes` is what the rest of the import uses of the limit. */
export async function unpackArchive(
  archive: BinaryFile,
  otherSizeBytes: number,
  yieldControl: YieldControl,
): Promise<BinaryFile[]> {
  const { name: fileName, bytes } = archive;
  function runUnzipStep<Result>(step: () => Result): Result {
    try {
      return step();
    } catch {
      throw new UnreadableFileError({ code: "damagedArchive", fileName });
    }
  }

  const sizesByPath = runUnzipStep(() => getNeededSizes(bytes));
  if (sizesByPath.size === 0) throw new UnreadableFileError({ code: "unrecognizedFile", fileName });
  assertSizeLimit(otherSizeBytes + sum([...sizesByPath.values()]));

  const files: BinaryFile[] = [];
  const stream = createUnzipStream(sizesByPath, (file) => files.push(file));
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    const end = start + CHUNK_BYTE_COUNT;
    runUnzipStep(() => stream.push(bytes.subarray(start, end), end >= bytes.length));
    if (files.length === sizesByPath.size) return files;
    await yieldControl();
  }
  throw new UnreadableFileError({ code: "damagedArchive", fileName });
}
