import type { LucideIcon } from 'lucide-react-native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import GroupRowContent from './GroupRowContent';
import Sheet from './Sheet';
import Touchable from './Touchable';
import type { Action } from './types';

export interface MenuItem extends Action {
  icon: LucideIcon;
  value?: string;
  description?: string;
  isDestructive?: boolean;
}

interface MenuSheetProps {
  isVisible: boolean;
  title?: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** An item's `onPress` runs after the sheet is hidden, so it can open a dialog or another sheet. */
export default function MenuSheet({
  isVisible,
  title,
  items,
  onClose,
}: MenuSheetProps): ReactElement {
  const selectedItemRef = useRef<MenuItem | null>(null);

  function handleSelect(item: MenuItem): void {
    selectedItemRef.current = item;
    onClose();
  }

  function handleHidden(): void {
    selectedItemRef.current?.onPress();
    selectedItemRef.current = null;
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <View style={styles.items}>
        {items.map(item => (
          <Touchable key={item.label} onPress={() => handleSelect(item)}>
            <GroupRowContent
              icon={item.icon}
              label={item.label}
              value={item.value}
              description={item.description}
              isDestructive={item.isDestructive}
            />
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  items: { marginHorizontal: -spacing.gutter },
});
