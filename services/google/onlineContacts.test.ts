import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createOnlineContactsService } from './onlineContacts';

jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: {} }));
jest.mock('es-toolkit', () => ({ ...jest.requireActual('es-toolkit'), delay: async () => {} }));

type Reply = { status: number; body: object } | 'disconnect';

const SCOPE = 'https://www.googleapis.com/auth/contacts.readonly';
const CANCELLED = { type: 'cancelled', data: null };
const GROUPS = {
  contactGroups: [
    {
      resourceName: 'contactGroups/myContacts',
      name: 'myContacts',
      groupType: 'SYSTEM_CONTACT_GROUP',
    },
    { resourceName: 'contactGroups/1a', name: 'Choir', groupType: 'USER_CONTACT_GROUP' },
  ],
};
const ANN = {
  resourceName: 'people/c1',
  names: [{ givenName: 'Ann', familyName: 'Lind', displayName: 'Ann Lind' }],
  memberships: GROUPS.contactGroups.map(({ resourceName }) => ({
    contactGroupMembership: { contactGroupResourceName: resourceName },
  })),
};
const FIRST_PAGE = {
  status: 200,
  body: { connections: [{ resourceName: 'people/c0' }], nextPageToken: 'a+b=' },
};

const { GoogleSignin } = jest.requireMock('@react-native-google-signin/google-signin');
/** Replies to `people/me/connections` in order; the last one repeats. */
let replies: Reply[];
let requests: { authorization?: string; query: Record<string, string> }[];

const server = createServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url ?? '', 'http://127.0.0.1');
  if (pathname === '/v1/contactGroups') return response.end(JSON.stringify(GROUPS));
  if (pathname !== '/v1/people/me/connections') return response.writeHead(404).end();
  const reply = replies[Math.min(requests.length, replies.length - 1)] ?? 'disconnect';
  requests.push({
    authorization: request.headers.authorization,
    query: Object.fromEntries(searchParams),
  });
  if (reply === 'disconnect') return response.destroy();
  return response.writeHead(reply.status).end(JSON.stringify(reply.body));
});

function buildSignInResponse(scopes: string[]) {
  return { type: 'success', data: { user: { email: 'maya@example.com' }, scopes } };
}

function buildErrorReply(code: number, status: string, reason?: string): Reply {
  return { status: code, body: { error: { code, status, details: reason ? [{ reason }] : [] } } };
}

function fetchAddressBook() {
  const { port } = server.address() as AddressInfo;
  return createOnlineContactsService(`http://127.0.0.1:${port}/v1`).fetchAddressBook();
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

beforeEach(() => {
  let tokenNumber = 1;
  replies = [{ status: 200, body: { connections: [ANN] } }];
  requests = [];
  Object.assign(GoogleSignin, {
    signOut: jest.fn().mockResolvedValue(null),
    hasPlayServices: jest.fn().mockResolvedValue(true),
    signInSilently: jest.fn().mockResolvedValue(buildSignInResponse([SCOPE])),
    signIn: jest.fn().mockResolvedValue(buildSignInResponse([])),
    addScopes: jest.fn().mockResolvedValue(buildSignInResponse([SCOPE])),
    getTokens: async () => ({ accessToken: `token-${tokenNumber}` }),
    clearCachedAccessToken: async () => (tokenNumber += 1),
  });
});

describe('replies', () => {
  it('returns names with the user’s own groups', async () => {
    await expect(fetchAddressBook()).resolves.toEqual({
      accountEmail: 'maya@example.com',
      contacts: [{ id: 'people/c1', ...ANN.names[0], groups: ['Choir'] }],
    });
  });

  it('returns the contacts of every page', async () => {
    replies.unshift(FIRST_PAGE);

    expect((await fetchAddressBook())?.contacts).toHaveLength(2);
  });

  it('follows the page token with otherwise unchanged parameters', async () => {
    replies.unshift(FIRST_PAGE);

    await fetchAddressBook();

    const query = {
      personFields: 'names,memberships',
      pageSize: '1000',
      sortOrder: 'FIRST_NAME_ASCENDING',
    };
    expect(requests.map((request) => request.query)).toEqual([
      query,
      { ...query, pageToken: 'a+b=' },
    ]);
  });

  it('reads an empty reply as no contacts', async () => {
    replies = [{ status: 200, body: {} }];

    await expect(fetchAddressBook()).resolves.toMatchObject({ contacts: [] });
  });

  it('retries with a new token after a 401', async () => {
    replies.unshift(buildErrorReply(401, 'UNAUTHENTICATED'));

    await fetchAddressBook();

    expect(requests.map(({ authorization }) => authorization)).toEqual([
      'Bearer token-1',
      'Bearer token-2',
    ]);
  });

  it('asks for consent again when the token lacks the scope', async () => {
    replies.unshift(buildErrorReply(403, 'PERMISSION_DENIED', 'ACCESS_TOKEN_SCOPE_INSUFFICIENT'));

    await fetchAddressBook();

    expect(GoogleSignin.addScopes).toHaveBeenCalledTimes(1);
  });

  it('recovers from a transient quota error', async () => {
    replies.unshift(buildErrorReply(429, 'RESOURCE_EXHAUSTED'));

    expect((await fetchAddressBook())?.contacts).toHaveLength(1);
  });

  it.each<[string, Reply]>([
    ['unauthenticated', buildErrorReply(401, 'UNAUTHENTICATED')],
    ['rate-limited', buildErrorReply(429, 'RESOURCE_EXHAUSTED')],
    ['unknown', buildErrorReply(403, 'PERMISSION_DENIED', 'SERVICE_DISABLED')],
    ['unreachable', 'disconnect'],
  ])('rejects with %s when the failure persists', async (code, reply) => {
    replies = [reply];

    await expect(fetchAddressBook()).rejects.toMatchObject({ code });
  });
});

describe('without a Google session', () => {
  beforeEach(() => {
    GoogleSignin.signInSilently.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });
  });

  it('returns the contacts after an interactive sign-in', async () => {
    expect((await fetchAddressBook())?.contacts).toHaveLength(1);
  });

  it('requests the contacts scope', async () => {
    await fetchAddressBook();

    expect(GoogleSignin.addScopes).toHaveBeenCalledWith({ scopes: [SCOPE] });
  });

  it.each([
    ['sign-in is cancelled', () => GoogleSignin.signIn.mockResolvedValue(CANCELLED)],
    ['consent is cancelled on iOS', () => GoogleSignin.addScopes.mockResolvedValue(CANCELLED)],
    [
      'consent is cancelled on Android',
      () => GoogleSignin.addScopes.mockRejectedValue(new Error('Failed to add scopes.')),
    ],
    [
      'the scope is left unchecked',
      () => GoogleSignin.addScopes.mockResolvedValue(buildSignInResponse([])),
    ],
  ])('resolves to null when %s', async (_description, arrangeMock) => {
    arrangeMock();

    await expect(fetchAddressBook()).resolves.toBeNull();
  });
});

it('signs in interactively when the stored grant was revoked', async () => {
  GoogleSignin.signInSilently.mockRejectedValue(new Error('invalid_grant'));

  await fetchAddressBook();

  expect(GoogleSignin.signIn).toHaveBeenCalledTimes(1);
});

it('ends the Google session when the account is disconnected', async () => {
  await createOnlineContactsService().disconnectAccount();

  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);
});
