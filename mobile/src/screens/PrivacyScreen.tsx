import Contact from 'lucide-react-native/icons/contact';
import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import Link from 'lucide-react-native/icons/link-2';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash-2';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import IconTile from '../components/common/IconTile';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import ScreenHeading from '../components/common/ScreenHeading';
import InfoCard from '../components/settings/InfoCard';
import { spacing } from '../theme/metrics';

/** Summarizes docs/privacy.md. Change both together. */
export default function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<NavigationHeader />} contentStyle={styles.content}>
      <ScreenHeading
        illustration={<IconTile icon={ShieldCheck} tone="success" size={64} />}
        title="Your privacy"
        message={'No ads. No feed.\nYour data is never sold.'}
      />
      <View style={styles.cards}>
        <InfoCard
          icon={Cloud}
          title="What we store"
          text="Everything you save about friends, their numbers and your notes included, is stored on our server so your devices can sync. So are your profile and device names. All of it is encrypted in transit, but not end to end."
        />
        <InfoCard
          icon={Link}
          title="What linked friends see"
          text="Your name and number when you ask to link. Then your gestures, shared borrowings with their notes, and the birthday, loves and recs you choose to share. Never your contact log, moods or reminders."
        />
        <InfoCard
          icon={UserRoundSearch}
          title="Finding friends"
          text="To show who’s on the app, Fondly sends hashes (scrambled forms) of the numbers on your list. Any member with your number can see you’re here, unless you turn off “Let friends find me”."
        />
        <InfoCard
          icon={Contact}
          title="Your address book"
          text="It stays on your phone. Only the people you choose are added, and we never message them."
        />
        <InfoCard
          icon={Bug}
          title="Crash reports"
          text="They go to Sentry with the kind of error, where in the app it happened, your phone’s model, and app and system versions. No names, numbers or notes."
        />
        <InfoCard
          icon={Trash}
          title="Leaving"
          text="Export your records at any time. Deleting your account erases them at once, and from our backups within 30 days. Friends keep their copies of what you shared."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  cards: { gap: spacing.md },
});
