import { v5 as createNameBasedUuid } from 'uuid';

/** Deletion is final, so a deleted record returns under this id, which every device derives alike. */
export function getRestoredId(deletedId: string): string {
  return createNameBasedUuid(deletedId, createNameBasedUuid.URL);
}
