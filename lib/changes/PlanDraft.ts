import { omit } from 'es-toolkit';

import { listRecords } from '@/lib/seating/recordLists';
import type { CollectionName, Seat, SeatingPlan, WriteMetadata } from '@/types/seatingPlan';

import type { RecordReference } from './inspectOperation';

/** Guest ids by seat index. */
export type SeatMap = Record<string, string>;

export function buildSeatMaps(guests: SeatingPlan['guests']): Map<string, SeatMap> {
  const seatMapByTableId = new Map<string, SeatMap>();
  for (const { id, tableId, seatIndex } of listRecords(guests)) {
    if (tableId === null || seatIndex === null) continue;
    const seatMap = seatMapByTableId.get(tableId);
    if (seatMap) seatMap[seatIndex] = id;
    else seatMapByTableId.set(tableId, { [seatIndex]: id });
  }
  return seatMapByTableId;
}

/** A mutable view of a SeatingPlan that copies each collection and record on its first write. */
export class PlanDraft {
  readonly seatingPlan: SeatingPlan;
  private readonly basePlan: SeatingPlan;
  private seatMapByTableId: Map<string, SeatMap> | undefined;

  /** `seatMapByTableId` is required when `basePlan` holds only some of the seated guests. */
  constructor(basePlan: SeatingPlan, seatMapByTableId?: ReadonlyMap<string, SeatMap>) {
    this.basePlan = basePlan;
    this.seatingPlan = { ...basePlan };
    this.seatMapByTableId = seatMapByTableId && new Map(seatMapByTableId);
  }

  getRecord({ collection, id }: RecordReference): WriteMetadata | undefined {
    return this.seatingPlan[collection][id];
  }

  /** Creates the record or merges `fields` into it. Its `updatedAt` never decreases. */
  writeRecord({ collection, id }: RecordReference, fields: object, metadata: WriteMetadata): void {
    let record: (WriteMetadata & { id: string }) | undefined = this.seatingPlan[collection][id];
    if (!record || record === this.basePlan[collection][id]) {
      record = record ? { ...record } : { id, ...metadata };
      this.getWritableRecords(collection)[id] = record;
    }
    Object.assign(record, fields);
    record.updatedAt = Math.max(record.updatedAt, metadata.updatedAt);
    record.updatedBy = metadata.updatedBy;
  }

  deleteRecord({ collection, id }: RecordReference): void {
    delete this.getWritableRecords(collection)[id];
  }

  getSeatMap(tableId: string): SeatMap {
    return this.getSeatMaps().get(tableId) ?? {};
  }

  /** Sets or clears the occupant of `seat` in its table's seat map, and touches the table. */
  setOccupant({ tableId, seatIndex }: Seat, guestId: string | null, metadata: WriteMetadata): void {
    const seatMap = this.getSeatMap(tableId);
    this.getSeatMaps().set(
      tableId,
      guestId === null ? omit(seatMap, [String(seatIndex)]) : { ...seatMap, [seatIndex]: guestId },
    );
    if (tableId in this.seatingPlan.tables) {
      this.writeRecord({ collection: 'tables', id: tableId }, {}, metadata);
    }
  }

  getSeatMaps(): Map<string, SeatMap> {
    return (this.seatMapByTableId ??= buildSeatMaps(this.basePlan.guests));
  }

  private getWritableRecords(collection: CollectionName): Record<string, object> {
    const collections: Record<CollectionName, Record<string, object>> = this.seatingPlan;
    if (collections[collection] === this.basePlan[collection]) {
      collections[collection] = { ...collections[collection] };
    }
    return collections[collection];
  }
}
