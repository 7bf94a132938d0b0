import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { type ErrorCode, getErrorCode } from '@/lib/errors';
import type { OnlineAddressBook } from '@/services/interfaces/onlineContacts';

import { ContactsImport } from './ContactsImport';
import { ContactsStatus } from './ContactsStatus';

const ADVICE_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  unreachable: 'Google didn’t answer. Check your connection and try again.',
  'rate-limited': 'Google is getting too many requests. Wait a minute and try again.',
  forbidden: 'Try again, and allow Sitwell to see your contacts when Google asks.',
};

export function OnlineContactsImport({ onBack }: { onBack: () => void }): ReactElement {
  const { onlineContacts } = useServices();
  const { isOnline } = useSyncStatus();
  const [addressBook, setAddressBook] = useState<OnlineAddressBook | null>(null);
  const {
    runAction: connectAccount,
    isPending,
    error,
  } = useAsyncAction(async (account: 'current' | 'other') => {
    setAddressBook(null);
    if (account === 'other') await onlineContacts.disconnectAccount();
    setAddressBook(await onlineContacts.fetchAddressBook());
  });

  if (addressBook) {
    return (
      <ContactsImport
        source="online"
        sourceName={addressBook.accountEmail}
        contacts={addressBook.contacts}
        onBack={onBack}
        headerActions={
          <Button
            label="Switch"
            accessibilityLabel="Switch Google account"
            variant="text"
            size="small"
            onPress={() => connectAccount('other')}
          />
        }
      />
    );
  }
  return (
    <ContactsStatus sourceName="Online contacts" isLoading={isPending} onBack={onBack}>
      {!isOnline && (
        <Notice
          icon="wifi-off"
          title="You’re offline"
          message="Google contacts need a connection. Phone contacts, files and pasted lists work without one."
        />
      )}
      {isOnline && error && (
        <Notice
          tone="error"
          title="We couldn’t get your contacts"
          message={
            ADVICE_BY_ERROR_CODE[getErrorCode(error)] ?? 'Nothing was added. Please try again.'
          }
        />
      )}
      <EmptyState
        icon="cloud"
        tone="info"
        title="Pick guests from Google"
        message="Use any Google account, however you signed in here. Sitwell reads names and labels, and saves just the people you pick."
        action={{
          label: error ? 'Try again' : 'Connect Google',
          isDisabled: !isOnline,
          onPress: () => connectAccount('current'),
        }}
      />
    </ContactsStatus>
  );
}
