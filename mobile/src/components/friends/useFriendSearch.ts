import { useEffect, useMemo, useState } from 'react';

import type { NoteMatch } from '../../database/connects';
import { createSearchMatcher } from '../../domain/search';
import { usePlatform } from '../../hooks/usePlatform';
import { searchContactNotes } from '../../store/contacts/contactLogThunks';
import { selectContactLogRevisions } from '../../store/contacts/contactSelectors';
import {
  selectFriendSummariesByName,
  type FriendSummary,
} from '../../store/friends/friendSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export interface MatchedNote {
  note: string;
  query: string;
}

export interface FriendSearch {
  /** The query that the results belong to. It lags the input while notes are searched. */
  query: string;
  /** Matches by name or number, then matches by note. Includes archived friends. */
  summaries: FriendSummary[];
  /** Has entries only for the friends that match by note alone. */
  noteByFriendId: ReadonlyMap<string, MatchedNote>;
}

interface NoteSearch {
  query: string;
  matches: NoteMatch[];
}

const BLANK_SEARCH: NoteSearch = { query: '', matches: [] };

function useNoteSearch(query: string): NoteSearch {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const revisions = useAppSelector(selectContactLogRevisions);
  const [search, setSearch] = useState(BLANK_SEARCH);

  useEffect(() => {
    if (query === '') {
      setSearch(BLANK_SEARCH);
      return;
    }
    let isCurrent = true;
    dispatch(searchContactNotes(query))
      .catch(error => {
        // Names and numbers stay searchable.
        crashReporter.reportError(error, 'searchContactNotes');
        return [];
      })
      .then(matches => isCurrent && setSearch({ query, matches }));
    return () => {
      isCurrent = false;
    };
  }, [crashReporter, dispatch, query, revisions]);

  return search;
}

export function useFriendSearch(input: string): FriendSearch {
  const allSummaries = useAppSelector(selectFriendSummariesByName);
  const { query, matches } = useNoteSearch(input.trim());

  return useMemo(() => {
    const isMatch = createSearchMatcher(query);
    const directMatches = allSummaries.filter(({ friend }) => isMatch(friend));
    const noteByFriendId = new Map(
      matches.map(({ friendId, note }) => [friendId, { note, query }]),
    );
    directMatches.forEach(({ friend }) => noteByFriendId.delete(friend.id));
    const noteMatches = allSummaries.filter(({ friend }) =>
      noteByFriendId.has(friend.id),
    );
    return {
      query,
      summaries: [...directMatches, ...noteMatches],
      noteByFriendId,
    };
  }, [allSummaries, matches, query]);
}
