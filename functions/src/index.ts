import { onCall } from 'firebase-functions/https';

export const getServerTime = onCall(() => ({ serverTime: Date.now() }));
