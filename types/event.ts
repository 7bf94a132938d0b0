import type { AccountPlan } from './account';

export type MemberRole = 'owner' | 'collaborator' | 'viewer';

/** The event fields that its owner edits. */
export interface EventDetails {
  name: string;
  /** Calendar day as `yyyy-MM-dd`. */
  date: string | null;
  venueNote: string | null;
}

export interface SeatingEvent extends EventDetails {
  id: string;
  ownerId: string;
  /** Server-written copy of the owner's plan for other members; 'free' until it is written. */
  ownerPlan: AccountPlan;
  /** Every member, including the owner. */
  memberIds: string[];
  /** Members with the collaborator role. Other members, except the owner, are viewers. */
  collaboratorIds: string[];
  createdAt: number;
  updatedAt: number;
}

export interface Membership {
  userId: string;
  role: MemberRole;
  displayName: string;
  email: string;
  addedAt: number;
}

/** What one member last exported. */
export interface ExportSnapshot {
  exportedAt: number;
  /** The exported seating, names and tags, serialized by `lib/dayOf`. */
  content: string;
}
