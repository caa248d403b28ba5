/** One revision of a record on the server. `content` is null for a tombstone. */
export interface RecordVersion<Content> {
  id: string;
  revision: number;
  content: Content | null;
}

/** What the phone knows about one record on the server. */
export interface SyncEntry<Content> {
  /** The version that the local record derives from. The record has unsent changes while its content differs. */
  base: RecordVersion<Content>;
  /** The outbox: a write that the server may have applied without the phone receiving its response. Null content deletes. */
  pendingWrite: { content: Content | null } | null;
  /** Distinguishes a record that the driver deleted from one that storage lost. */
  isDeleted: boolean;
}

export interface Checkpoint {
  accountId: string;
  cursor: number;
}

/** The records of one kind on the server. */
export interface RemoteCollection<Content> {
  /** With cursor 0 the list is complete. */
  listChanges(cursor: number): Promise<{ versions: RecordVersion<Content>[]; cursor: number }>;
  /** Resolves with the stored version. Null `content` deletes the record. */
  writeRecord(base: RecordVersion<Content>, content: Content | null): Promise<RecordVersion<Content>>;
}

/** The records of one kind on the phone. Records are immutable. */
export interface LocalCollection<Content> {
  getRecords(): ReadonlyMap<string, Content>;
  /** Null `content` deletes the record. */
  writeRecord(id: string, content: Content | null): void;
  /** A blank record is not sent. */
  isBlank(content: Content): boolean;
  /** Conflicts and remote deletions wait while a record is in use. */
  isInUse(id: string): boolean;
  /** Where neither side is a deletion, `remoteContent` then replaces the record, so this must preserve `localContent`. */
  recordConflict(localContent: Content | null, remoteContent: Content | null): void;
}

/** Durable storage for one collection's sync state. Each method rejects on failure. */
export interface SyncStorage<Content> {
  readState(): Promise<{ entries: SyncEntry<Content>[]; checkpoint: Checkpoint | null }>;
  /** Null `entry` removes it. */
  writeEntry(id: string, entry: SyncEntry<Content> | null): Promise<void>;
  writeCheckpoint(checkpoint: Checkpoint): Promise<void>;
  /** Resolves once every earlier change to the local collection is durable. */
  flushRecords(): Promise<void>;
}

/** A write that the server rejected as invalid. The record stays unsent. */
export interface Refusal {
  id: string;
  message: string;
}
