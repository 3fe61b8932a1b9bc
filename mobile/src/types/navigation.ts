import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SpecialDate } from './api';

export type TabParamList = {
  Home: undefined;
  Friends: undefined;
  Borrowings: undefined;
  Inbox: undefined;
};

/** An edit screen creates a new record when it gets no record id. */
export type RootStackParamList = {
  Welcome: undefined;
  Code: { phone: string; resendAtMs: number };
  ProfileSetup: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Friend: { friendId: string };
  FriendEdit: { friendId?: string; initialName?: string } | undefined;
  ContactLog: { friendId: string };
  DueFriends: undefined;
  Dates: undefined;
  DateEdit: {
    friendId?: string;
    specialDateId?: string;
    kind?: SpecialDate['kind'];
  };
  BorrowingEdit: { borrowingId?: string; friendId?: string } | undefined;
  LoveRecs: { friendId?: string } | undefined;
  LoveRecEdit: { loveRecId?: string; friendId?: string } | undefined;
  ContactImport: undefined;
  SyncIssues: undefined;
  Settings: undefined;
  ProfileEdit: undefined;
  NotificationSettings: undefined;
  BlockedMembers: undefined;
  Devices: undefined;
  PhoneChange: undefined;
  Backup: undefined;
  Privacy: undefined;
  AccountDeletion: undefined;
};

export type RootStackScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootStackScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
