import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { z } from 'zod';

import { accountPlanSchema } from '@/schemas/records';

import { getEmulatorAdmin } from './emulatorAdmin';

const purchaseSchema = z.object({ idToken: z.string(), plan: accountPlanSchema });

async function recordPurchase(request: IncomingMessage): Promise<void> {
  const { idToken, plan } = purchaseSchema.parse(await json(request));
  const { auth, firestore } = getEmulatorAdmin();
  const { uid } = await auth.verifyIdToken(idToken);
  await firestore.doc(`users/${uid}`).update({ plan });
}

/** Starts the substitute for store billing, which records a posted plan on the emulator. */
export function startBillingServer(host: string, port: number): void {
  createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    recordPurchase(request).then(
      () => response.writeHead(204).end(),
      (error: Error) =>
        response.writeHead(400, { 'Content-Type': 'text/plain' }).end(error.message),
    );
  }).listen(port, host);
}
