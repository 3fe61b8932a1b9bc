import isEqual from 'es-toolkit/compat/isEqual';
import keyBy from 'es-toolkit/compat/keyBy';
import { useCallback, useEffect, useState } from 'react';

import type { ContactLogPage } from '../../database/connects';
import { usePlatform } from '../../hooks/usePlatform';
import { loadContactLog } from '../../store/contacts/contactLogThunks';
import { selectContactLogRevisions } from '../../store/contacts/contactSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Connect } from '../../types/api';

const PAGE_SIZE = 30;
const EMPTY_PAGE: ContactLogPage = { connects: [], totalCount: 0 };

export interface ContactLog {
  /** `loading` applies only to the first page; a reload leaves the rows on screen. */
  status: 'loading' | 'loaded' | 'failed';
  connects: Connect[];
  totalCount: number;
  hasMore: boolean;
  /** Also retries after a failure. */
  loadMore: () => void;
}

/** An unchanged contact keeps its identity, so that its row does not re-render. */
function reuseEqualConnects(
  loadedPage: ContactLogPage,
  currentPage: ContactLogPage,
): ContactLogPage {
  const currentById = keyBy(currentPage.connects, connect => connect.id);
  const connects = loadedPage.connects.map(connect => {
    const current = currentById[connect.id];
    return current && isEqual(current, connect) ? current : connect;
  });
  return { ...loadedPage, connects };
}

/** A friend's contacts, latest first. Reloads after every edit or sync that changes them. */
export function useContactLog(friendId: string): ContactLog {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const revision = useAppSelector(
    state => selectContactLogRevisions(state)[friendId],
  );
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [page, setPage] = useState(EMPTY_PAGE);
  const [status, setStatus] = useState<ContactLog['status']>('loading');

  // Queries run in order, so the latest one also resolves last.
  useEffect(() => {
    dispatch(loadContactLog(friendId, limit)).then(
      loadedPage => {
        setPage(currentPage => reuseEqualConnects(loadedPage, currentPage));
        setStatus('loaded');
      },
      error => {
        crashReporter.reportError(error, 'loadContactLog');
        setStatus('failed');
      },
    );
  }, [crashReporter, dispatch, friendId, limit, revision]);

  const hasMore = page.connects.length < page.totalCount;
  const canLoadMore = hasMore || status === 'failed';
  const loadMore = useCallback(() => {
    if (canLoadMore) {
      setLimit(currentLimit => currentLimit + PAGE_SIZE);
    }
  }, [canLoadMore]);

  return { ...page, status, hasMore, loadMore };
}
