/** Usage: npm run -s dev:auto-seat -- FILE [--seed NUMBER] */
import { parseArgs } from 'node:util';

import { readAutoSeatCase } from '@/dev/autoSeat/readAutoSeatCase';
import { runSolver } from '@/lib/autoSeat/runSolver';

async function printSolution(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { seed: { type: 'string', default: '1' } },
  });
  const [filePath] = positionals;
  if (!filePath) throw new Error('Usage: npm run -s dev:auto-seat -- FILE [--seed NUMBER]');
  const seatingPlan = readAutoSeatCase(filePath);

  const startTime = performance.now();
  const seatByGuestId = await runSolver(seatingPlan, Number(values.seed));
  const durationMs = performance.now() - startTime;

  const guests = Object.values(seatingPlan.guests).map(({ id, tableId, seatIndex }) => ({
    id,
    tableId,
    seatIndex,
    ...seatByGuestId?.get(id),
  }));
  console.log(JSON.stringify({ guests, durationMs }));
}

printSolution().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
