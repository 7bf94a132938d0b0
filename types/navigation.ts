import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ImportSource = 'phone' | 'online' | 'file' | 'paste';

export type TabParamList = {
  Events: undefined;
  Guests: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { email: string };
  EnterName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Creates an event when `eventId` is absent. */
  EventEdit: { eventId?: string };
  /** `focusGuestId` moves the viewport to that guest's seat. */
  Plan: { eventId: string; focusGuestId?: string };
  /** The guest list above the Plan, so that going back returns to it. */
  EventGuests: { eventId: string };
  /** Creates guests when `guestId` is absent. */
  GuestEdit: { eventId: string; guestId?: string };
  Tags: { eventId: string };
  /** Starts at the source choice when `source` is absent. */
  Import: { eventId: string; source?: ImportSource };
  Constraints: { eventId: string };
  Share: { eventId: string };
  Invite: { token: string };
  Export: { eventId: string };
  Upgrade: undefined;
  Help: undefined;
  DeleteAccount: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
