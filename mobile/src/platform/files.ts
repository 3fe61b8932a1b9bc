export type PickedTextFile =
  | { outcome: 'picked'; text: string }
  | { outcome: 'tooLarge' }
  | { outcome: 'cancelled' };

export interface Files {
  /** Opens the system's save dialog and writes `text` as UTF-8. */
  saveTextFile(fileName: string, text: string): Promise<'saved' | 'cancelled'>;
  /** Opens the system's file picker. A file over `maxBytes` is not read. */
  pickTextFile(maxBytes: number): Promise<PickedTextFile>;
}
