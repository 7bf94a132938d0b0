/** A client of https://developers.google.com/people/api/rest. */
import { delay, withTimeout } from 'es-toolkit';
import { z } from 'zod';

import { type ErrorCode, ServiceError } from '@/lib/errors';
import type { AddressBookContact } from '@/types/contacts';

interface PeopleApiRequest {
  baseUrl: string;
  accessToken: string;
}

const PAGE_SIZE = '1000';
const REQUEST_TIMEOUT_MS = 30_000;
const RETRY_DELAYS_MS = [500, 1500];
const RETRIED_STATUSES = [429, 500, 503];

const connectionsPageSchema = z.object({
  nextPageToken: z.string().optional(),
  connections: z
    .array(
      z.object({
        resourceName: z.string(),
        names: z
          .array(
            z
              .object({ givenName: z.string(), familyName: z.string(), displayName: z.string() })
              .partial(),
          )
          .default([]),
        memberships: z
          .array(
            z.object({
              contactGroupMembership: z.object({ contactGroupResourceName: z.string() }).optional(),
            }),
          )
          .default([]),
      }),
    )
    .default([]),
});

const groupsPageSchema = z.object({
  nextPageToken: z.string().optional(),
  contactGroups: z
    .array(
      z.object({ resourceName: z.string(), name: z.string(), groupType: z.string() }).partial(),
    )
    .default([]),
});

/** 'unauthenticated' asks for a new token, and 'forbidden' for consent to the scope. */
function mapErrorResponse(status: number, body: string): ErrorCode {
  if (status === 401) return 'unauthenticated';
  if (status === 429) return 'rate-limited';
  return status === 403 && /SCOPE_INSUFFICIENT|insufficient authentication scopes/.test(body)
    ? 'forbidden'
    : 'unknown';
}

async function sendRequest(
  url: string,
  accessToken: string,
): Promise<{ status: number; body: string }> {
  try {
    return await withTimeout(async () => {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${accessToken}` } });
      return { status: response.status, body: await response.text() };
    }, REQUEST_TIMEOUT_MS);
  } catch (cause) {
    throw new ServiceError('unreachable', `GET ${url} received no response`, { cause });
  }
}

async function fetchJson(url: string, accessToken: string, retryCount = 0): Promise<unknown> {
  const { status, body } = await sendRequest(url, accessToken);
  if (status === 200) return JSON.parse(body);
  const retryDelayMs = RETRY_DELAYS_MS[retryCount];
  if (retryDelayMs === undefined || !RETRIED_STATUSES.includes(status)) {
    throw new ServiceError(
      mapErrorResponse(status, body),
      `GET ${url} returned ${status}: ${body}`,
    );
  }
  await delay(retryDelayMs);
  return fetchJson(url, accessToken, retryCount + 1);
}

async function fetchPages<Page extends { nextPageToken?: string }>(
  { baseUrl, accessToken }: PeopleApiRequest,
  path: string,
  parameters: Record<string, string>,
  pageSchema: z.ZodType<Page>,
): Promise<Page[]> {
  const pages: Page[] = [];
  let pageToken: string | undefined;
  do {
    const query = new URLSearchParams({
      ...parameters,
      pageSize: PAGE_SIZE,
      ...(pageToken && { pageToken }),
    });
    const page = pageSchema.parse(await fetchJson(`${baseUrl}/${path}?${query}`, accessToken));
    pages.push(page);
    pageToken = page.nextPageToken;
  } while (pageToken);
  return pages;
}

/** Returns every saved contact with the names of its user-made groups. */
export async function fetchGoogleContacts(
  request: PeopleApiRequest,
): Promise<AddressBookContact[]> {
  const groupPages = await fetchPages(request, 'contactGroups', {}, groupsPageSchema);
  const connectionPages = await fetchPages(
    request,
    'people/me/connections',
    { personFields: 'names,memberships', sortOrder: 'FIRST_NAME_ASCENDING' },
    connectionsPageSchema,
  );
  const groupNames = new Map(
    groupPages
      .flatMap(({ contactGroups }) => contactGroups)
      .filter(({ groupType }) => groupType === 'USER_CONTACT_GROUP')
      .map(({ resourceName, name }) => [resourceName, name]),
  );
  return connectionPages
    .flatMap(({ connections }) => connections)
    .map(({ resourceName, names: [name], memberships }) => ({
      id: resourceName,
      givenName: name?.givenName ?? '',
      familyName: name?.familyName ?? '',
      displayName: name?.displayName ?? '',
      groups: memberships.flatMap(
        ({ contactGroupMembership }) =>
          groupNames.get(contactGroupMembership?.contactGroupResourceName) ?? [],
      ),
    }));
}
