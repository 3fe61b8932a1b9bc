import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import AccountDeletionScreen from '../screens/AccountDeletionScreen';
import BackupScreen from '../screens/BackupScreen';
import BlockedMembersScreen from '../screens/BlockedMembersScreen';
import BorrowingEditScreen from '../screens/BorrowingEditScreen';
import CodeScreen from '../screens/CodeScreen';
import ContactImportScreen from '../screens/ContactImportScreen';
import ContactLogScreen from '../screens/ContactLogScreen';
import DateEditScreen from '../screens/DateEditScreen';
import DatesScreen from '../screens/DatesScreen';
import DevicesScreen from '../screens/DevicesScreen';
import DueFriendsScreen from '../screens/DueFriendsScreen';
import FriendScreen from '../screens/FriendScreen';
import FriendEditScreen from '../screens/FriendEditScreen';
import LoveRecEditScreen from '../screens/LoveRecEditScreen';
import LoveRecsScreen from '../screens/LoveRecsScreen';
import NotificationSettingsScreen from '../screens/NotificationSettingsScreen';
import PhoneChangeScreen from '../screens/PhoneChangeScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ProfileEditScreen from '../screens/ProfileEditScreen';
import ProfileSetupScreen from '../screens/ProfileSetupScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SyncIssuesScreen from '../screens/SyncIssuesScreen';
import WelcomeScreen from '../screens/WelcomeScreen';
import { useAppSelector } from '../store/hooks';
import {
  selectNeedsProfileSetup,
  selectSessionStatus,
} from '../store/session/sessionSelectors';
import type { RootStackParamList } from '../types/navigation';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const signedOutRoutes = (
  <>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Code" component={CodeScreen} />
  </>
);

const profileSetupRoutes = (
  <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
);

const memberRoutes = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Friend" component={FriendScreen} />
    <Stack.Screen name="ContactLog" component={ContactLogScreen} />
    <Stack.Screen name="DueFriends" component={DueFriendsScreen} />
    <Stack.Screen name="Dates" component={DatesScreen} />
    <Stack.Screen name="LoveRecs" component={LoveRecsScreen} />
    <Stack.Screen name="SyncIssues" component={SyncIssuesScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ProfileEdit" component={ProfileEditScreen} />
    <Stack.Screen
      name="NotificationSettings"
      component={NotificationSettingsScreen}
    />
    <Stack.Screen name="BlockedMembers" component={BlockedMembersScreen} />
    <Stack.Screen name="Devices" component={DevicesScreen} />
    <Stack.Screen name="PhoneChange" component={PhoneChangeScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
  </>
);

// Not native modals, because on iOS those cover the toast host.
const formRoutes = (
  <>
    <Stack.Screen name="FriendEdit" component={FriendEditScreen} />
    <Stack.Screen name="DateEdit" component={DateEditScreen} />
    <Stack.Screen name="BorrowingEdit" component={BorrowingEditScreen} />
    <Stack.Screen name="LoveRecEdit" component={LoveRecEditScreen} />
    <Stack.Screen name="ContactImport" component={ContactImportScreen} />
  </>
);

export default function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(selectSessionStatus) === 'signedIn';
  const needsProfileSetup = useAppSelector(selectNeedsProfileSetup);
  const isMotionReduced = useReducedMotion();

  const signedInRoutes = needsProfileSetup ? (
    profileSetupRoutes
  ) : (
    <>
      {memberRoutes}
      <Stack.Group
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          animationDuration: 300,
        }}
      >
        {formRoutes}
      </Stack.Group>
    </>
  );

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? signedInRoutes : signedOutRoutes}
    </Stack.Navigator>
  );
}
