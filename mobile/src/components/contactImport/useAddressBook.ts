import { useEffect, useState } from 'react';

import type { ImportCandidate } from '../../domain/addressBookImport';
import { usePlatform } from '../../hooks/usePlatform';
import { loadImportCandidates } from '../../store/contactImport/contactImportThunks';
import { selectIsForeground } from '../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsFirstSyncComplete } from '../../store/sync/syncSelectors';

export type AddressBookState =
  | { status: 'loading' | 'undetermined' | 'denied' | 'failed' }
  | { status: 'granted' | 'limited'; candidates: ImportCandidate[] };

interface AddressBookAccess {
  addressBook: AddressBookState;
  /** Shows the system prompt unless it has been answered, then reads the address book again. */
  requestAccess: () => Promise<void>;
}

/** Reads again on each return to the foreground, because the permission is changed in the system settings. */
export function useAddressBook(): AddressBookAccess {
  const dispatch = useAppDispatch();
  const platform = usePlatform();
  const isForeground = useAppSelector(selectIsForeground);
  // Until then, the people who are already on the list are unknown.
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);
  const [addressBook, setAddressBook] = useState<AddressBookState>({
    status: 'loading',
  });
  const [requestCount, setRequestCount] = useState(0);

  useEffect(() => {
    if (!isForeground || !isFirstSyncComplete) {
      return;
    }
    let isCurrent = true;

    async function readAddressBook(): Promise<AddressBookState> {
      try {
        const status = await platform.addressBook.getPermissionStatus();
        return status === 'granted' || status === 'limited'
          ? { status, candidates: await dispatch(loadImportCandidates()) }
          : { status };
      } catch (error) {
        platform.crashReporter.reportError(error, 'readAddressBook');
        return { status: 'failed' };
      }
    }

    readAddressBook().then(state => isCurrent && setAddressBook(state));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isFirstSyncComplete, isForeground, platform, requestCount]);

  async function requestAccess(): Promise<void> {
    try {
      await platform.addressBook.requestPermission();
      setAddressBook({ status: 'loading' });
      setRequestCount(count => count + 1);
    } catch (error) {
      platform.crashReporter.reportError(error, 'requestAddressBookPermission');
      setAddressBook({ status: 'failed' });
    }
  }

  return { addressBook, requestAccess };
}
