import { getSearchTerms } from './search';
import { cleanLine, foldText } from './text';

export interface NoteExcerpt {
  prefix: string;
  match: string;
  suffix: string;
}

const MAX_PREFIX_LENGTH = 18;
const MAX_SUFFIX_LENGTH = 120;

function formatPrefix(characters: readonly string[]): string {
  if (characters.length <= MAX_PREFIX_LENGTH) {
    return characters.join('');
  }
  const tail = characters.slice(-MAX_PREFIX_LENGTH).join('');
  return `…${tail.slice(tail.indexOf(' ') + 1)}`;
}

/** Splits `note` around the first word of `query`, with a prefix short enough for one line. */
export function getNoteExcerpt(note: string, query: string): NoteExcerpt {
  const [term = ''] = getSearchTerms(query);
  const characters = Array.from(cleanLine(note));
  // Folding changes lengths (ß becomes ss), so each folded code unit records its source index.
  const foldedCharacters = characters.map(foldText);
  const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );
  const foldedStart = foldedCharacters.join('').indexOf(term);
  const start = sourceIndexes[foldedStart] ?? 0;
  const end =
    foldedStart < 0
      ? 0
      : (sourceIndexes[foldedStart + term.length] ?? characters.length);

  return {
    prefix: formatPrefix(characters.slice(0, start)),
    match: characters.slice(start, end).join(''),
    suffix: characters.slice(end, end + MAX_SUFFIX_LENGTH).join(''),
  };
}
