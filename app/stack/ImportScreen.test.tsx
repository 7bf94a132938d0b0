import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ServiceError } from '@/lib/errors';
import { formatGuestName } from '@/lib/seating/names';
import {
  buildGuest,
  buildSeatingPlan,
  TEST_EVENT_ID,
  TEST_USER_ID,
  VIEWER_EVENT,
} from '@/tests/support/builders';
import { buildNameCsv, readImportFixture } from '@/tests/support/importFiles';
import { createMockFilePicker } from '@/tests/support/mocks/filePicker';
import { createMockOnlineContacts } from '@/tests/support/mocks/onlineContacts';
import { createMockPhoneContacts } from '@/tests/support/mocks/phoneContacts';
import { renderApp, type RenderAppOptions, type RenderedApp } from '@/tests/support/renderApp';
import { enterText, pressControls } from '@/tests/support/userActions';
import type { ImportSource } from '@/types/navigation';

const FREE_ACCOUNT = { profile: { plan: 'free' }, event: { ownerPlan: 'free' } } as const;
const planWithAnn = buildSeatingPlan({ guests: [buildGuest()] });

function renderImport(source?: ImportSource, options: RenderAppOptions = {}) {
  return renderApp({ route: 'Import', params: { eventId: TEST_EVENT_ID, source }, ...options });
}

function renderFileImport(content: string | Uint8Array, options: RenderAppOptions = {}) {
  return renderImport('file', {
    services: { filePicker: createMockFilePicker(content) },
    ...options,
  });
}

function getGuestNames({ getSeatingPlan }: RenderedApp) {
  return Object.values(getSeatingPlan().guests).map(formatGuestName);
}

it('offers a viewer no source', async () => {
  await renderImport(undefined, { event: VIEWER_EVENT });

  expect(screen.getByText('You’re a viewer of this event')).toBeVisible();
  expect(screen.queryByText('Phone contacts')).toBeNull();
});

describe('file', () => {
  it('shows the sources when the picker is cancelled', async () => {
    await renderImport('file');

    expect(await screen.findByText('No need to tidy up first')).toBeVisible();
  });

  it('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();
    const pickFile = async () => ({ name: 'guests.csv', byteCount: 3_000_000, readBytes });
    await renderImport('file', { services: { filePicker: { pickFile } } });

    expect(await screen.findByText('That file is over 2 MB')).toBeVisible();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('offers no preview of unreadable text', async () => {
    await renderFileImport(readImportFixture('german-windows-1252-semicolon.csv'));

    await screen.findByText('Which of these looks right?');

    expect(screen.queryByLabelText(/^Preview/)).toBeNull();
  });

  it('offers a preview once an encoding is chosen', async () => {
    await renderFileImport(readImportFixture('german-windows-1252-semicolon.csv'));

    await pressControls(/^Größler, Jürgen.*Western$/);

    expect(screen.getByLabelText('Preview 7 guests')).toBeEnabled();
  });

  it('imports with a changed mapping', async () => {
    const app = await renderFileImport('Name\nLind Ann');

    await pressControls('Name: Full name', /^Last, first/, 'Preview 1 guest', 'Add 1 guest');

    await screen.findByText('1 added');
    expect(getGuestNames(app)).toEqual(['Ann Lind']);
  });

  it('asks which column has the first names when the file does not show it', async () => {
    await renderFileImport('Okafor,Tobi\nKeoghane,Oriel');

    expect(await screen.findByText('Which column has the first names?')).toBeVisible();
  });

  it('adds a duplicate that the user keeps', async () => {
    const app = await renderFileImport('Name\nAnn Lind', { seatingPlan: planWithAnn });

    await pressControls('Preview 1 guest', /^Ann Lind, Already on your list/, 'Add 1 guest');

    await screen.findByText('1 added');
    expect(getGuestNames(app)).toEqual(['Ann Lind', 'Ann Lind']);
  });

  it('lists a skipped row with its number and reason', async () => {
    await renderFileImport('First name,Last name\nAnn,Lind\n,Marsh');

    await pressControls('Preview 1 guest');

    expect(screen.getByText('No first name')).toBeVisible();
    expect(screen.getByText('Row 3')).toBeVisible();
  });
});

describe('free limit', () => {
  it('announces the cut-off before the import', async () => {
    await renderFileImport(buildNameCsv(34), FREE_ACCOUNT);

    await pressControls('Preview 34 guests');

    expect(screen.getByText(/4 guests will be left out/)).toBeVisible();
    expect(screen.getByLabelText('Upgrade to Pro')).toBeVisible();
  });

  it('stops at the limit', async () => {
    const app = await renderFileImport(buildNameCsv(34), FREE_ACCOUNT);

    await pressControls('Preview 34 guests', 'Add 30 guests');

    await screen.findByText(/^30 added/);
    expect(getGuestNames(app)).toHaveLength(30);
  });

  it('reports how many guests were left out', async () => {
    await renderFileImport(buildNameCsv(34), FREE_ACCOUNT);

    await pressControls('Preview 34 guests', 'Add 30 guests');

    expect(await screen.findByText('30 added, 4 left out by the free limit')).toBeVisible();
  });

  it('tells a collaborator that the owner needs Pro', async () => {
    await renderFileImport(buildNameCsv(34), {
      event: { ...VIEWER_EVENT, collaboratorIds: [TEST_USER_ID], ownerPlan: 'free' },
    });

    await pressControls('Preview 34 guests');

    expect(screen.getByText(/owner needs Pro/)).toBeVisible();
    expect(screen.queryByLabelText('Upgrade to Pro')).toBeNull();
  });
});

describe('phone contacts', () => {
  it('explains before it requests access', async () => {
    const phoneContacts = createMockPhoneContacts('requestable');
    await renderImport('phone', { services: { phoneContacts } });

    await screen.findByText('Pick guests from your contacts');

    expect(phoneContacts.requestAccess).not.toHaveBeenCalled();
  });

  it('requests access when the user continues', async () => {
    const phoneContacts = createMockPhoneContacts('requestable');
    await renderImport('phone', { services: { phoneContacts } });

    await pressControls('Continue');

    expect(phoneContacts.requestAccess).toHaveBeenCalledTimes(1);
  });

  it('rechecks denied access when the app returns to the foreground', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const phoneContacts = createMockPhoneContacts('denied');
    await renderImport('phone', { services: { phoneContacts } });
    await screen.findByLabelText('Open settings');

    phoneContacts.getAccess.mockResolvedValue('granted');
    act(() => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(await screen.findByText('5 contacts')).toBeVisible();
  });

  it('reloads after more contacts are shared under limited access', async () => {
    const phoneContacts = createMockPhoneContacts('limited');
    phoneContacts.listContacts.mockResolvedValueOnce([]);
    await renderImport('phone', { services: { phoneContacts } });

    await pressControls('Share more contacts');

    expect(phoneContacts.extendLimitedAccess).toHaveBeenCalled();
    expect(await screen.findByText('5 contacts')).toBeVisible();
  });

  it('leaves existing guests out of Select all', async () => {
    await renderImport('phone', { seatingPlan: planWithAnn });

    await pressControls('Select all');

    expect(screen.getByLabelText('Ann Lind, Already on your list')).not.toBeChecked();
    expect(screen.getByLabelText('Preview 4 guests')).toBeVisible();
  });
});

describe('online contacts', () => {
  it('shows no error when consent is cancelled', async () => {
    const onlineContacts = createMockOnlineContacts();
    onlineContacts.fetchAddressBook.mockResolvedValue(null);
    await renderImport('online', { services: { onlineContacts } });

    await pressControls('Connect Google');

    expect(screen.getByLabelText('Connect Google')).toBeEnabled();
    expect(screen.queryByText('We couldn’t get your contacts')).toBeNull();
  });

  it('retries after a quota error', async () => {
    const onlineContacts = createMockOnlineContacts();
    onlineContacts.fetchAddressBook.mockRejectedValueOnce(new ServiceError('rate-limited', '429'));
    await renderImport('online', { services: { onlineContacts } });
    await pressControls('Connect Google');
    await screen.findByText(/too many requests/);

    await pressControls('Try again');

    expect(await screen.findByText('4 contacts')).toBeVisible();
  });

  it('cannot connect while offline', async () => {
    const { setIsOnline } = await renderImport('online');

    setIsOnline(false);

    expect(screen.getByLabelText('Connect Google')).toBeDisabled();
  });
});

describe('pasted list', () => {
  it('keeps the text after returning from the preview', async () => {
    await renderImport('paste');
    await enterText('Guest list', 'Ann & Bo Lind');
    await pressControls('Continue');

    await pressControls('Back');

    expect(screen.getByLabelText('Guest list')).toHaveDisplayValue('Ann & Bo Lind');
  });

  it('reports an unreadable clipboard', async () => {
    const { services } = await renderImport('paste');
    jest.mocked(services.links.readClipboardText).mockRejectedValue(new Error('Access denied'));

    await pressControls('Paste from clipboard');

    expect(screen.getByText(/^We couldn’t read what you copied/)).toBeVisible();
  });

  it('asks before discarding the text', async () => {
    await renderImport('paste');
    await enterText('Guest list', 'Ann Lind');

    await pressControls('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});
