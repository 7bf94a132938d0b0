import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { EnterNameScreen } from '@/app/auth/EnterNameScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { VerifyCodeScreen } from '@/app/auth/VerifyCodeScreen';
import { ConstraintsScreen } from '@/app/stack/ConstraintsScreen';
import { DeleteAccountScreen } from '@/app/stack/DeleteAccountScreen';
import { EventEditScreen } from '@/app/stack/EventEditScreen';
import { EventGuestsScreen } from '@/app/stack/EventGuestsScreen';
import { ExportScreen } from '@/app/stack/ExportScreen';
import { GuestEditScreen } from '@/app/stack/GuestEditScreen';
import { HelpScreen } from '@/app/stack/HelpScreen';
import { ImportScreen } from '@/app/stack/ImportScreen';
import { InviteScreen } from '@/app/stack/InviteScreen';
import { PlanScreen } from '@/app/stack/PlanScreen';
import { ShareScreen } from '@/app/stack/ShareScreen';
import { TagsScreen } from '@/app/stack/TagsScreen';
import { UpgradeScreen } from '@/app/stack/UpgradeScreen';
import { InviteLinkListener } from '@/components/sharing/InviteLinkListener';
import { SyncNotifier } from '@/components/sync/SyncNotifier';
import { type Session, useSession } from '@/hooks/useSession';
import type { RootStackParamList } from '@/types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreens({ userId, profile }: Session): ReactElement {
  if (userId === null) {
    return (
      <>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
      </>
    );
  }
  if (!profile?.displayName) return <Stack.Screen name="EnterName" component={EnterNameScreen} />;
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {/* The iOS swipe-back gesture would capture pans on the canvas. */}
      <Stack.Screen name="Plan" component={PlanScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="EventEdit" component={EventEditScreen} />
      <Stack.Screen name="EventGuests" component={EventGuestsScreen} />
      <Stack.Screen name="GuestEdit" component={GuestEditScreen} />
      <Stack.Screen name="Tags" component={TagsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Constraints" component={ConstraintsScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Upgrade" component={UpgradeScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const session = useSession();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {renderScreens(session)}
      </Stack.Navigator>
      <SyncNotifier />
      <InviteLinkListener />
    </>
  );
}
