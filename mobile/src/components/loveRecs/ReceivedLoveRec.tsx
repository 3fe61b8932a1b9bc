import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLocalDate } from '../../domain/calendarDate';
import { formatDay } from '../../domain/dateText';
import { formatLoveRecSource } from '../../domain/loveRecs';
import { getFirstName } from '../../domain/names';
import { capitalizeText } from '../../domain/text';
import { selectToday } from '../../store/device/deviceSelectors';
import { selectFriendName } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { updateRecord } from '../../store/records/recordThunks';
import { spacing } from '../../theme/metrics';
import type { LoveRec } from '../../types/api';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import FieldError from '../common/FieldError';
import Hint from '../common/Hint';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import NavigationHeader from '../common/NavigationHeader';
import Screen from '../common/Screen';
import { useInstantSave } from '../records/useInstantSave';
import DeleteLoveRecButton from './DeleteLoveRecButton';
import { CATEGORY_ICONS, TYPE_NOUNS } from './loveRecOptions';
import StatusField from './StatusField';

interface ReceivedLoveRecProps {
  loveRec: LoveRec;
}

/** A copy that a linked friend shares. Only its status is writable, and it is saved at once. */
export default function ReceivedLoveRec({
  loveRec,
}: ReceivedLoveRecProps): ReactElement {
  const navigation = useNavigation();
  const { saveEdit, errorMessage } = useInstantSave('saveLoveRecStatus');
  const today = useAppSelector(selectToday);
  const friendName = useAppSelector(state =>
    selectFriendName(state, loveRec.friendId),
  );

  function saveStatus(status: LoveRec['status']): Promise<void> {
    return saveEdit(updateRecord('loveRec', loveRec.id, { status }));
  }

  const { friendId, type, title, category, note, createdAt } = loveRec;
  const firstName = getFirstName(friendName);

  const header = (
    <NavigationHeader
      variant="close"
      title={capitalizeText(TYPE_NOUNS[type])}
      actions={
        <DeleteLoveRecButton
          loveRec={loveRec}
          onConfirmed={() => navigation.goBack()}
        />
      }
    />
  );

  const footer = (
    <View>
      <StatusField value={loveRec.status} onChange={saveStatus} />
      <FieldError message={errorMessage} />
    </View>
  );

  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <View style={styles.heading}>
        <IconTile {...CATEGORY_ICONS[category]} size={76} />
        <AppText
          role="heading"
          variant="title"
          align="center"
          selectable
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {`${capitalizeText(category)} · ${formatLoveRecSource(loveRec, firstName)}`}
        </AppText>
      </View>
      <View>
        <Card style={styles.card}>
          <ListRow
            title={`Shared by ${firstName}`}
            subtitle={formatDay(getLocalDate(new Date(createdAt)), today)}
            leading={<Avatar id={friendId} name={friendName} />}
          />
          {note !== '' && (
            <AppText selectable style={styles.note}>
              {note}
            </AppText>
          )}
        </Card>
        <Hint icon={Lock} text={`Only ${firstName} can change the details.`} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.xs },
  title: { maxWidth: '100%', marginTop: spacing.md },
  card: { paddingVertical: spacing.xs },
  note: { marginBottom: spacing.md },
});
