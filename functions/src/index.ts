import { initializeApp } from 'firebase-admin/app';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { setGlobalOptions } from 'firebase-functions/options';
import { onSchedule } from 'firebase-functions/scheduler';

import * as accountDeletion from './accounts/accountDeletion';
import * as profiles from './accounts/profiles';
import { defineCallable, definePublicCallable } from './callable';
import * as eventDeletion from './events/eventDeletion';
import { initializeEvent } from './events/initializeEvent';
import { APPLE_PRIVATE_KEY, SIGN_IN_CODE_KEY, SMTP_URL } from './parameters';
import { handleInvitePageRequest } from './sharing/invitePage';
import * as manageInvites from './sharing/manageInvites';
import * as manageMembers from './sharing/manageMembers';
import * as receiveInvites from './sharing/receiveInvites';
import * as signInCodes from './signIn/signInCodes';

const BULK_DELETION_TIMEOUT_SECONDS = 540;

initializeApp();
setGlobalOptions({ maxInstances: 10 });

export const requestSignInCode = definePublicCallable(
  'requestSignInCode',
  signInCodes.requestSignInCode,
  { secrets: [SIGN_IN_CODE_KEY, SMTP_URL] },
);
export const verifySignInCode = definePublicCallable(
  'verifySignInCode',
  signInCodes.verifySignInCode,
  { secrets: [SIGN_IN_CODE_KEY] },
);
export const getServerTime = definePublicCallable('getServerTime', async () => ({
  serverTime: Date.now(),
}));

export const ensureUserProfile = defineCallable(
  'ensureUserProfile',
  (_input, { userId }) => profiles.ensureUserProfile(userId),
  { timeoutSeconds: BULK_DELETION_TIMEOUT_SECONDS },
);
export const deleteAccount = defineCallable('deleteAccount', accountDeletion.deleteAccount, {
  secrets: [APPLE_PRIVATE_KEY],
  timeoutSeconds: BULK_DELETION_TIMEOUT_SECONDS,
});
export const propagateUpdatedProfile = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  ({ params }) => profiles.propagateProfile(params.userId),
);

export const deleteEvent = defineCallable('deleteEvent', eventDeletion.deleteEvent);
export const restoreEvent = defineCallable('restoreEvent', eventDeletion.restoreEvent);
export const initializeCreatedEvent = onDocumentCreated(
  { document: 'events/{eventId}', retry: true },
  ({ data }) => data && initializeEvent(data.id, data.get('ownerId')),
);
export const purgeExpiredEvents = onSchedule(
  { schedule: 'every day 03:00', timeoutSeconds: BULK_DELETION_TIMEOUT_SECONDS },
  eventDeletion.purgeExpiredEvents,
);

export const sendInvite = defineCallable('sendInvite', manageInvites.sendInvite, {
  secrets: [SMTP_URL],
});
export const revokeInvite = defineCallable('revokeInvite', manageInvites.revokeInvite);
export const previewInvite = defineCallable('previewInvite', ({ token }, { userId }) =>
  receiveInvites.lookUpInvite(token, userId),
);
export const acceptInvite = defineCallable('acceptInvite', receiveInvites.acceptInvite);
export const declineInvite = defineCallable('declineInvite', receiveInvites.declineInvite);
export const listReceivedInvites = defineCallable('listReceivedInvites', (_input, caller) =>
  receiveInvites.listReceivedInvites(caller),
);
export const changeMemberRole = defineCallable('changeMemberRole', manageMembers.changeMemberRole);
export const removeMember = defineCallable('removeMember', manageMembers.removeMember);
export const serveInvitePage = onRequest(handleInvitePageRequest);
