/** A file that the user chose in the system's file picker. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}
