import type { ListName } from './recordSchemas';

export interface FieldProblem {
  kind: 'invalidField';
  /** Absent for a field outside the lists. */
  record?: { listName: ListName; index: number; title: string | null };
  /** Empty when the record is not an object. */
  field: string;
  /** Shown to the member after the field's name. */
  reason: string;
}

export type RestoreProblem =
  | {
      kind:
        | 'empty'
        | 'foreign'
        | 'invalidJson'
        | 'invalidEncoding'
        | 'newerVersion'
        | 'tooLarge';
    }
  | { kind: 'friendLimit' | 'recordLimit'; excessCount: number }
  | FieldProblem;

/** A file was refused before anything was saved. `message` holds none of the file's content. */
export class RestoreError extends Error {
  constructor(readonly problem: RestoreProblem) {
    super(`The backup cannot be restored: problem.kind is ${problem.kind}`);
    this.name = 'RestoreError';
  }
}
