import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { usePhoneContacts } from '@/hooks/import/usePhoneContacts';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useServices } from '@/hooks/useServices';

import { ContactsImport } from './ContactsImport';
import { ContactsStatus } from './ContactsStatus';

const SOURCE_NAME = 'Phone contacts';

export function PhoneContactsImport({ onBack }: { onBack: () => void }): ReactElement {
  const { phoneContacts } = useServices();
  const showError = useErrorToast();
  const { status, contacts, reloadContacts } = usePhoneContacts();
  const { runAction: changeAccess, isPending } = useAsyncAction(
    async (action: 'requestAccess' | 'extendLimitedAccess' | 'openSettings') => {
      await phoneContacts[action]();
      reloadContacts();
    },
    showError,
  );

  if (status === 'granted' || status === 'limited') {
    return (
      <ContactsImport source="phone" sourceName={SOURCE_NAME} contacts={contacts} onBack={onBack}>
        {status === 'limited' && (
          <Notice
            tone="info"
            title="Missing someone?"
            message="Sitwell only sees the contacts you’ve shared with it."
            action={{
              label: 'Share more contacts',
              onPress: () => changeAccess('extendLimitedAccess'),
            }}
          />
        )}
      </ContactsImport>
    );
  }
  return (
    <ContactsStatus sourceName={SOURCE_NAME} isLoading={status === 'loading'} onBack={onBack}>
      {status === 'requestable' && (
        <EmptyState
          icon="smartphone"
          title="Pick guests from your contacts"
          message="Your phone will ask for permission next. Sitwell reads names only, and saves just the people you pick."
          action={{
            label: 'Continue',
            isLoading: isPending,
            onPress: () => changeAccess('requestAccess'),
          }}
        />
      )}
      {(status === 'denied' || status === 'deniedOnce') && (
        <EmptyState
          icon="lock"
          tone="warning"
          title="Sitwell can’t see your contacts"
          message="Allow Contacts for Sitwell in your phone’s settings, then come back here. Or go back to import a file or paste a list."
          action={{
            label: 'Open settings',
            icon: 'settings',
            onPress: () => changeAccess('openSettings'),
          }}
        >
          {status === 'deniedOnce' && (
            <Button
              label="Ask me again"
              variant="text"
              onPress={() => changeAccess('requestAccess')}
            />
          )}
        </EmptyState>
      )}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle"
          tone="error"
          title="We couldn’t read your contacts"
          message="Nothing was added. Please try again."
          action={{ label: 'Try again', onPress: reloadContacts }}
        />
      )}
    </ContactsStatus>
  );
}
