/**
 * Bin packing with conflicts: best-fit decreasing, then an ejection search. Each search step inserts
 * an unpacked item where it ejects the least weight. An item gains weight whenever it has to eject,
 * so constrained items stay packed and the others move until they reach a bin with free seats.
 */
import { minBy, sumBy } from 'es-toolkit';

import type { Guest, Table } from '@/types/seatingPlan';

import { type RandomIndexSource, shuffleItems } from './random';
import type { TableAssignment } from './TableAssignment';

interface Item {
  guests: Guest[];
  size: number;
  /** The cost of ejecting this item; never below `size`. */
  weight: number;
  conflictingItems: Item[];
  blockedTables: Set<Table>;
  bin: Bin | null;
  previousBin?: Bin;
}

interface Bin {
  table: Table;
  capacity: number;
  freeCount: number;
  items: Item[];
}

interface Insertion {
  bin: Bin;
  ejectedItems: Item[];
  cost: number;
}

/** The search ends after visiting this many bins without packing more guests. */
const MAX_BIN_VISITS_WITHOUT_IMPROVEMENT = 1_000_000;
/** Ends the search sooner on small plans. */
const MAX_STEPS_PER_ITEM = 300;

function buildItems(guestLists: Guest[][], assignment: TableAssignment): Item[] {
  const itemByGuest = new Map<Guest, Item>();
  const items = guestLists.map((guests) => {
    const size = guests.length;
    const blockedTables = assignment.getBlockedTables(guests);
    const item: Item = {
      guests,
      size,
      weight: size,
      conflictingItems: [],
      blockedTables,
      bin: null,
    };
    for (const guest of guests) itemByGuest.set(guest, item);
    return item;
  });
  for (const item of items) {
    const conflictingGuests = assignment.getConflictingGuests(item.guests);
    item.conflictingItems = conflictingGuests.flatMap((guest) => itemByGuest.get(guest) ?? []);
  }
  return items;
}

function isBinAllowed(item: Item, bin: Bin): boolean {
  return item.size <= bin.capacity && !item.blockedTables.has(bin.table);
}

function moveItem(item: Item, bin: Bin | null): void {
  if (item.bin) {
    item.bin.items = item.bin.items.filter((other) => other !== item);
    item.bin.freeCount += item.size;
    item.previousBin = item.bin;
  }
  if (bin) {
    bin.items.push(item);
    bin.freeCount -= item.size;
  }
  item.bin = bin;
}

/** Returns the first conflict-free bin with the fewest free seats that holds `item`. */
function findBestFit(item: Item, bins: Bin[]): Bin | null {
  let bestBin: Bin | null = null;
  for (const bin of bins) {
    if (bin.freeCount < item.size || (bestBin && bin.freeCount >= bestBin.freeCount)) continue;
    if (isBinAllowed(item, bin) && !item.conflictingItems.some((other) => other.bin === bin))
      bestBin = bin;
  }
  return bestBin;
}

/** Ejects the items that conflict with `item`, then the lightest per missing seat until it fits. */
function planInsertion(item: Item, bin: Bin): Insertion {
  const ejectedItems = bin.items.filter((other) => item.conflictingItems.includes(other));
  let missingCount = item.size - bin.freeCount - sumBy(ejectedItems, (other) => other.size);
  while (missingCount > 0) {
    const lightestItem = minBy(bin.items, (other) =>
      ejectedItems.includes(other) ? Infinity : other.weight / Math.min(other.size, missingCount),
    )!;
    ejectedItems.push(lightestItem);
    missingCount -= lightestItem.size;
  }
  return { bin, ejectedItems, cost: sumBy(ejectedItems, (other) => other.weight) };
}

/**
 * Half of the steps consider only bins with free seats. Otherwise equal-sized items would replace
 * each other at full tables, and scattered free seats would never be used.
 */
function chooseCandidateBins(item: Item, bins: Bin[], getRandomIndex: RandomIndexSource): Bin[] {
  if (getRandomIndex(2) === 0) return bins;
  const unfilledBins = bins.filter(
    (bin) => bin.freeCount > 0 && bin !== item.previousBin && isBinAllowed(item, bin),
  );
  return unfilledBins.length > 0 ? unfilledBins : bins;
}

/** Scans `bins` cyclically from `startIndex`, which breaks ties. At least one must be allowed. */
function findCheapestInsertion(item: Item, bins: Bin[], startIndex: number): Insertion {
  let cheapest: Insertion | undefined;
  for (let offset = 0; offset < bins.length && cheapest?.cost !== 0; offset += 1) {
    const bin = bins[(startIndex + offset) % bins.length]!;
    const lowerBound = item.size - bin.freeCount;
    if ((cheapest && lowerBound >= cheapest.cost) || !isBinAllowed(item, bin)) continue;
    const insertion = planInsertion(item, bin);
    if (!cheapest || insertion.cost < cheapest.cost) cheapest = insertion;
  }
  return cheapest!;
}

/**
 * Assigns each of `guestLists` whole to one table, for as many guests as it can.
 * After each step it yields the lowest number of unpacked guests so far.
 */
export function* packGroups(
  guestLists: Guest[][],
  assignment: TableAssignment,
  getRandomIndex: RandomIndexSource,
): Generator<number, void> {
  const bins = assignment.openTables.flatMap((table): Bin | [] => {
    const capacity = assignment.getFreeCount(table);
    return capacity > 0 ? { table, capacity, freeCount: capacity, items: [] } : [];
  });
  const items = buildItems(shuffleItems(guestLists, getRandomIndex), assignment)
    .filter((item) => bins.some((bin) => isBinAllowed(item, bin)))
    .sort((first, second) => second.size - first.size);

  let bestUnpackedCount = sumBy(items, (item) => item.size);
  const minUnpackedCount = Math.max(0, bestUnpackedCount - sumBy(bins, (bin) => bin.capacity));
  for (const item of items) {
    moveItem(item, findBestFit(item, bins));
    if (item.bin) bestUnpackedCount -= item.size;
    yield bestUnpackedCount;
  }

  const maxStepCount = Math.min(
    items.length * MAX_STEPS_PER_ITEM,
    MAX_BIN_VISITS_WITHOUT_IMPROVEMENT / bins.length,
  );
  const unpackedItems = items.filter((item) => !item.bin);
  let bestBins = items.map((item) => item.bin);
  for (
    let stepCount = 0;
    stepCount < maxStepCount && bestUnpackedCount > minUnpackedCount;
    stepCount += 1
  ) {
    const item = unpackedItems.splice(getRandomIndex(unpackedItems.length), 1)[0]!;
    const candidateBins = chooseCandidateBins(item, bins, getRandomIndex);
    const { bin, ejectedItems } = findCheapestInsertion(
      item,
      candidateBins,
      getRandomIndex(candidateBins.length),
    );
    for (const ejectedItem of ejectedItems) moveItem(ejectedItem, null);
    moveItem(item, bin);
    unpackedItems.push(...ejectedItems);
    if (ejectedItems.length > 0) item.weight += 1;

    const unpackedCount = sumBy(unpackedItems, (other) => other.size);
    if (unpackedCount < bestUnpackedCount) {
      bestUnpackedCount = unpackedCount;
      bestBins = items.map((other) => other.bin);
      stepCount = 0;
    }
    yield bestUnpackedCount;
  }

  items.forEach((item, index) => {
    const bin = bestBins[index];
    if (bin) assignment.assignGuests(item.guests, bin.table);
  });
}
