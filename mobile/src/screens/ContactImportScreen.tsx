import BookUser from 'lucide-react-native/icons/book-user';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import Banner from '../components/common/Banner';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import { showErrorToast, showToast } from '../components/common/showToast';
import AddressBookStatus from '../components/contactImport/AddressBookStatus';
import CandidateList from '../components/contactImport/CandidateList';
import ImportSheet from '../components/contactImport/ImportSheet';
import SelectionFooter from '../components/contactImport/SelectionFooter';
import { useAddressBook } from '../components/contactImport/useAddressBook';
import FirstSyncGate from '../components/sync/FirstSyncGate';
import { formatCount } from '../domain/text';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { usePlatform } from '../hooks/usePlatform';
import type { RootStackScreenProps } from '../types/navigation';

export default function ContactImportScreen({
  navigation,
}: RootStackScreenProps<'ContactImport'>): ReactElement {
  const { externalApps } = usePlatform();
  const { addressBook, requestAccess } = useAddressBook();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    new Set(),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const candidates = 'candidates' in addressBook ? addressBook.candidates : [];
  const selectedCandidates = candidates.filter(
    ({ id, existingFriendId }) =>
      selectedIds.has(id) && existingFriendId === null,
  );
  const { discardDialog, disableGuard } = useDiscardGuard(
    selectedCandidates.length > 0,
  );

  function handleOpenSettings(): Promise<void> {
    return externalApps
      .openAppSettings()
      .catch(() =>
        showErrorToast('Open your phone’s settings and look for Fondly.'),
      );
  }

  function handleContinue(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function handleImported(friendCount: number): void {
    showToast(
      friendCount > 0
        ? `Added ${formatCount(friendCount, 'friend')}`
        : 'Already on your list',
    );
    disableGuard();
    navigation.goBack();
  }

  const header = (
    <NavigationHeader title="Choose from contacts" variant="close" />
  );

  if (candidates.length === 0) {
    return (
      <Screen header={header}>
        <FirstSyncGate>
          <AddressBookStatus
            status={addressBook.status}
            onRequestAccess={requestAccess}
            onOpenSettings={handleOpenSettings}
          />
        </FirstSyncGate>
      </Screen>
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={header}
      footer={
        <SelectionFooter
          selectedCount={selectedCandidates.length}
          onContinue={handleContinue}
        />
      }
    >
      <CandidateList
        candidates={candidates}
        selectedIds={selectedIds}
        onChangeSelectedIds={setSelectedIds}
        banner={
          addressBook.status === 'limited' && (
            <Banner
              icon={BookUser}
              title="Missing someone?"
              message="Fondly sees only the contacts you’ve shared."
              action={{ label: 'Settings', onPress: handleOpenSettings }}
            />
          )
        }
      />
      <ImportSheet
        candidates={selectedCandidates}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onImported={handleImported}
      />
      {discardDialog}
    </Screen>
  );
}
