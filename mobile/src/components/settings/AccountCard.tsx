import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import type { User } from '../../types/api';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import MemberAvatar from '../auth/MemberAvatar';

interface AccountCardProps {
  user: User;
  onPress: () => void;
}

export default function AccountCard({
  user,
  onPress,
}: AccountCardProps): ReactElement {
  const displayName = user.displayName ?? '';

  return (
    <Touchable aria-label={`Edit profile, ${displayName}`} onPress={onPress}>
      <Card style={styles.card}>
        <MemberAvatar name={displayName} size={56} />
        <View style={styles.texts}>
          <AppText variant="sheetTitle" numberOfLines={2}>
            {displayName}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            Name and birthday
          </AppText>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  // Aligns a right-to-left name with the line under it.
  texts: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
