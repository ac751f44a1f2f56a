import { strToU8, zipSync } from "fflate";

import type { DateOrder } from "@/core/imports/files/dates";
import type { BinaryFile } from "@/core/imports/files/zip-archive";
import type { PickedFile } from "@/core/imports/picked-file";
import { type ParsedImport, readImport } from "@/core/imports/read-import";

export function yieldControl(): Promise<void> {
  return Promise.resolve();
}

export function createFile(name: string, ...lines: string[]): BinaryFile {
  return { name, bytes: strToU8(lines.join("\n")) };
}

export function createArchive(...files: BinaryFile[]): BinaryFile {
  const entries = Object.fromEntries(files.map(({ name, bytes }) => [name, bytes]));
  return { name: "export.zip", bytes: zipSync(entries) };
}

export function toPickedFile({ name, bytes }: BinaryFile): PickedFile {
  return { name, sizeBytes: bytes.length, readBytes: () => Promise.resolve(bytes) };
}

export function readFiles(files: BinaryFile[], dateOrder?: DateOrder): Promise<ParsedImport> {
  return readImport(files, { yieldControl, dateOrder });
}

export function readLines(name: string, ...lines: string[]): Promise<ParsedImport> {
  return readFiles([createFile(name, ...lines)]);
}
