import { useCallback, useEffect, useState } from 'react';

import { selectIsOnline } from '../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { AppThunk } from '../store/store';

interface ServerList<Item> {
  /** null until the first successful load. */
  items: Item[] | null;
  /** The failure of the last load, or null. */
  error: unknown;
  reload: () => Promise<void>;
  removeItems: (predicate: (item: Item) => boolean) => void;
}

/** A list that only the server stores. It loads on mount, and when the connection changes. */
export function useServerList<Item>(
  fetchItems: () => AppThunk<Item[]>,
): ServerList<Item> {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [items, setItems] = useState<Item[] | null>(null);
  const [error, setError] = useState<unknown>(null);

  const reload = useCallback(async () => {
    try {
      setItems(await dispatch(fetchItems()));
      setError(null);
    } catch (loadError) {
      setError(loadError);
    }
  }, [dispatch, fetchItems]);

  useEffect(() => {
    reload();
  }, [isOnline, reload]);

  function removeItems(predicate: (item: Item) => boolean): void {
    setItems(current => current && current.filter(item => !predicate(item)));
  }

  return { items, error, reload, removeItems };
}
