import partition from 'es-toolkit/compat/partition';
import Check from 'lucide-react-native/icons/check';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CURRENCIES, getCurrencySymbol } from '../../domain/currencies';
import { usePlatform } from '../../hooks/usePlatform';
import { selectBorrowings } from '../../store/records/recordSelectors';
import { useAppSelector } from '../../store/hooks';
import { sizes } from '../../theme/metrics';
import AppText from '../common/AppText';
import GroupRow from '../common/GroupRow';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import SearchSheet from '../common/SearchSheet';

interface CurrencyRowProps {
  value: string;
  onChange: (currency: string) => void;
}

export default function CurrencyRow({
  value,
  onChange,
}: CurrencyRowProps): ReactElement {
  const { locale } = usePlatform();
  const borrowings = useAppSelector(selectBorrowings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function handleSelect(code: string): void {
    setIsSheetVisible(false);
    onChange(code);
  }

  const usedCodes = new Set([
    value,
    locale.getCurrencyCode(),
    ...borrowings.map(({ currency }) => currency),
  ]);
  const usedFirst = partition(CURRENCIES, ({ code }) =>
    usedCodes.has(code),
  ).flat();

  return (
    <View>
      <GroupRow
        icon={Coins}
        label="Currency"
        value={value}
        onPress={openSheet}
      />
      <SearchSheet
        isVisible={isSheetVisible}
        title="Currency"
        searchPlaceholder="Search by name or code"
        items={usedFirst}
        getKey={({ code }) => code}
        getSearchText={({ code, name }) =>
          `${code} ${name} ${getCurrencySymbol(code)}`
        }
        renderItem={({ code, name }) => (
          <ListRow
            title={name}
            accessibilityLabel={`${name}, ${code}${code === value ? ', selected' : ''}`}
            badge={
              code === value && (
                <Icon icon={Check} size={18} color="accentText" />
              )
            }
            leading={
              <AppText color="textSecondary" style={styles.code}>
                {code}
              </AppText>
            }
            onPress={() => handleSelect(code)}
          />
        )}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { minWidth: sizes.touchTarget },
});
