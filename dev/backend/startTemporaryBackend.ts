import { getPorts, LOOPBACK_HOST } from './ports';
import { serveProductionPreview } from './preview';
import { startBackend } from './startBackend';

/** Keeps a temporary backend clear of the ports of `npm run dev`. */
const PORT_OFFSET = 20;

/** Starts a backend that keeps no data, and points `SITWELL_PORT` at it. */
export async function startTemporaryBackend(needsPreview: boolean): Promise<void> {
  process.env.SITWELL_PORT = String(getPorts().preview + PORT_OFFSET);
  const ports = getPorts();
  await Promise.all([
    startBackend({
      name: 'test',
      shouldPersistData: false,
      shouldWatch: false,
      bindHost: LOOPBACK_HOST,
      publicHost: LOOPBACK_HOST,
      ports,
    }),
    needsPreview && serveProductionPreview(ports.preview),
  ]);
}
