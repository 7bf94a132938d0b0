import { omit } from 'es-toolkit';

import { listRecords } from '@/lib/seating/recordLists';
import type {
  CollectionName,
  RecordByCollection,
  RecordUpdates,
  Seat,
  SeatingPlan,
  WriteMetadata,
} from '@/types/seatingPlan';

import { applyRecordUpdates } from './applyRecordUpdates';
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

/** Collects writes to a SeatingPlan, and reads its records with those writes applied. */
export class PlanDraft {
  readonly recordUpdates: RecordUpdates = {};
  private readonly basePlan: SeatingPlan;
  private seatMapByTableId: Map<string, SeatMap> | undefined;

  /** `seatMapByTableId` is required when `basePlan` holds only some of the seated guests. */
  constructor(basePlan: SeatingPlan, seatMapByTableId?: ReadonlyMap<string, SeatMap>) {
    this.basePlan = basePlan;
    this.seatMapByTableId = seatMapByTableId && new Map(seatMapByTableId);
  }

  /** The result shares its records with the draft, so call it after the last write. */
  buildPlan(): SeatingPlan {
    return applyRecordUpdates(this.basePlan, this.recordUpdates);
  }

  getRecord<Name extends CollectionName>(
    collection: Name,
    id: string,
  ): RecordByCollection[Name] | undefined {
    const update = this.recordUpdates[collection]?.[id];
    return update === undefined ? this.basePlan[collection][id] : (update ?? undefined);
  }

  /** Creates the record or merges `fields` into it. Its `updatedAt` never decreases. */
  writeRecord({ collection, id }: RecordReference, fields: object, metadata: WriteMetadata): void {
    const record = (this.getUpdates(collection)[id] ??= {
      ...(this.getRecord(collection, id) ?? { id, ...metadata }),
    });
    Object.assign(record, fields);
    record.updatedAt = Math.max(record.updatedAt, metadata.updatedAt);
    record.updatedBy = metadata.updatedBy;
  }

  deleteRecord({ collection, id }: RecordReference): void {
    this.getUpdates(collection)[id] = null;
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
    if (this.getRecord('tables', tableId)) {
      this.writeRecord({ collection: 'tables', id: tableId }, {}, metadata);
    }
  }

  getSeatMaps(): Map<string, SeatMap> {
    return (this.seatMapByTableId ??= buildSeatMaps(this.basePlan.guests));
  }

  private getUpdates(collection: CollectionName): Record<string, WriteMetadata | null> {
    return (this.recordUpdates[collection] ??= {});
  }
}
