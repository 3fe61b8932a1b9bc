import { useCallback, useEffect, useState } from 'react';

import type { Block } from '../../types/api';
import { selectIsOnline } from '../device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../hooks';
import { fetchBlocks } from './linkThunks';

interface BlockList {
  /** null until the first successful load. */
  blocks: Block[] | null;
  /** The failure of the last load, or null. */
  error: unknown;
  reload: () => Promise<void>;
  removeBlock: (userId: string) => void;
}

/** Blocks are stored on the server only. They load on mount, and when the connection changes. */
export function useBlocks(): BlockList {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [blocks, setBlocks] = useState<Block[] | null>(null);
  const [error, setError] = useState<unknown>(null);

  const reload = useCallback(async () => {
    try {
      setBlocks(await dispatch(fetchBlocks()));
      setError(null);
    } catch (loadError) {
      setError(loadError);
    }
  }, [dispatch]);

  useEffect(() => {
    reload();
  }, [isOnline, reload]);

  function removeBlock(userId: string): void {
    setBlocks(
      current => current && current.filter(block => block.userId !== userId),
    );
  }

  return { blocks, error, reload, removeBlock };
}
