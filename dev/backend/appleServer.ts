import { createServer, type Server } from 'node:http';
import { text } from 'node:stream/consumers';

import { LOOPBACK_HOST } from './ports';

/** The one authorization code that the server refuses. */
export const EXPIRED_AUTHORIZATION_CODE = 'expired';

export interface AppleRequest {
  path: string;
  form: Record<string, string>;
}

/** Starts the substitute for Apple's token and revoke endpoints. A GET lists the posts so far. */
export function startAppleServer(port: number): Server {
  const requests: AppleRequest[] = [];
  return createServer(async (request, response) => {
    if (request.method === 'GET') {
      response.end(JSON.stringify(requests));
      return;
    }
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    requests.push({ path: request.url ?? '', form });
    if (request.url === '/auth/revoke') {
      response.end();
    } else if (form.code === EXPIRED_AUTHORIZATION_CODE) {
      response.writeHead(400).end(JSON.stringify({ error: 'invalid_grant' }));
    } else {
      response.end(JSON.stringify({ refresh_token: `refresh-${form.code}` }));
    }
  }).listen(port, LOOPBACK_HOST);
}
