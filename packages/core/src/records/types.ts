import type { components } from "@fukuro/api-spec";

type Schemas = components["schemas"];

/** A record as `POST /sync` sends and returns it. */
export type Change = Schemas["Change"];

export type EntityName = Change["entity"];

interface DataByEntity {
  preferences: Schemas["PreferencesData"];
  profile: Schemas["ProfileData"];
  material: Schemas["MaterialData"];
  studySession: Schemas["StudySessionData"];
  reviewTask: Schemas["ReviewTaskData"];
  scoreRecord: Schemas["ScoreRecordData"];
  coinEntry: Schemas["CoinEntryData"];
  ownedItem: Schemas["OwnedItemData"];
}

export type EntityData<Entity extends EntityName> = DataByEntity[Entity];

export interface RecordMetadata {
  readonly id: string;
  readonly updatedAt: string;
  /** Equal to `updatedAt` in a tombstone, and null in a live record. */
  readonly deletedAt: string | null;
}

export type EntityRecord<Entity extends EntityName = EntityName> = Readonly<EntityData<Entity>> &
  RecordMetadata;

export type Preferences = EntityRecord<"preferences">;
export type Profile = EntityRecord<"profile">;
export type Material = EntityRecord<"material">;
export type StudySession = EntityRecord<"studySession">;
export type ReviewTask = EntityRecord<"reviewTask">;
export type ScoreRecord = EntityRecord<"scoreRecord">;
export type CoinEntry = EntityRecord<"coinEntry">;
export type OwnedItem = EntityRecord<"ownedItem">;

export type ExamTarget = Schemas["ExamTarget"];
export type Language = Schemas["Language"];
export type MaterialType = Schemas["MaterialType"];
export type ReviewStatus = Schemas["ReviewStatus"];
export type TestType = Schemas["TestType"];
export type ScoreScale = Schemas["ScoreScale"];
export type CoinReason = Schemas["CoinReason"];

/** The unit of storage and of caching: it is replaced whole when one of its records changes. */
export type Partition<Row> = readonly Row[];

/** Partitions by partition key. */
export type Table<Row> = Readonly<Record<string, Partition<Row>>>;

export type Tables = { readonly [Entity in EntityName]: Table<EntityRecord<Entity>> };

export interface RecordKey {
  readonly entity: EntityName;
  readonly id: string;
}

/** The new version of one record. A deletion is a record whose `deletedAt` is set. */
export type RecordChange<Entity extends EntityName = EntityName> = {
  [Name in Entity]: { readonly entity: Name; readonly record: EntityRecord<Name> };
}[Entity];
