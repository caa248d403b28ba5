import { hasSameContent } from './hasSameContent';
import type { Checkpoint, LocalCollection, RecordVersion, SyncEntry, SyncStorage } from './types';

export function buildUnknownVersion(id: string): RecordVersion<never> {
  return { id, revision: 0, content: null };
}

/**
 * One phone's copy of a collection, with its sync state.
 *
 * Storage has no transactions, so a record is always stored before the entry that describes it.
 * An interruption between the two makes the record look unsent, which at worst duplicates it.
 */
export class Replica<Content extends object> {
  private readonly entriesById = new Map<string, SyncEntry<Content>>();
  private checkpoint: Checkpoint | null = null;

  constructor(
    readonly local: LocalCollection<Content>,
    readonly storage: SyncStorage<Content>,
  ) {}

  async loadState(): Promise<void> {
    const { entries, checkpoint } = await this.storage.readState();
    const intactEntries = entries.filter(({ base, isDeleted }) => isDeleted || this.getContent(base.id) !== null);
    intactEntries.forEach((entry) => this.entriesById.set(entry.base.id, entry));
    // Without a checkpoint the next pull is complete, and restores the records that storage lost.
    this.checkpoint = intactEntries.length === entries.length ? checkpoint : null;
  }

  getContent(id: string): Content | null {
    return this.local.getRecords().get(id) ?? null;
  }

  getEntry(id: string): SyncEntry<Content> {
    return this.entriesById.get(id) ?? { base: buildUnknownVersion(id), pendingWrite: null, isDeleted: false };
  }

  listEntries(): SyncEntry<Content>[] {
    return [...this.entriesById.values()];
  }

  hasUnsentChange(id: string): boolean {
    const { base, pendingWrite } = this.getEntry(id);
    const content = this.getContent(id);
    const isBlank = content !== null && this.local.isBlank(content);
    return pendingWrite !== null || (!isBlank && !hasSameContent(content, base.content));
  }

  listUnsentIds(): string[] {
    const ids = new Set([...this.entriesById.keys(), ...this.local.getRecords().keys()]);
    return [...ids].filter((id) => this.hasUnsentChange(id));
  }

  async saveEntry(
    base: RecordVersion<Content>,
    pendingWrite: SyncEntry<Content>['pendingWrite'] = null,
  ): Promise<void> {
    const { id } = base;
    const isDeleted = this.getContent(id) === null;
    const entry =
      isDeleted && base.content === null && pendingWrite === null ? null : { base, pendingWrite, isDeleted };
    if (hasSameContent(entry, this.entriesById.get(id) ?? null)) {
      return;
    }
    if (entry === null) {
      this.entriesById.delete(id);
    } else {
      this.entriesById.set(id, entry);
    }
    await this.storage.flushRecords();
    await this.storage.writeEntry(id, this.entriesById.get(id) ?? null);
  }

  /** Must be called after each local deletion. One that is not recorded is undone at the next launch. */
  async recordDeletions(): Promise<void> {
    const outdatedEntries = this.listEntries().filter(
      ({ base, isDeleted }) => isDeleted !== (this.getContent(base.id) === null),
    );
    await Promise.all(outdatedEntries.map(({ base, pendingWrite }) => this.saveEntry(base, pendingWrite)));
  }

  /** A cursor is valid only for the account that issued it. */
  getCursor(accountId: string): number {
    return this.checkpoint?.accountId === accountId ? this.checkpoint.cursor : 0;
  }

  async saveCursor(accountId: string, cursor: number): Promise<void> {
    if (cursor !== this.getCursor(accountId)) {
      this.checkpoint = { accountId, cursor };
      await this.storage.flushRecords();
      await this.storage.writeCheckpoint(this.checkpoint);
    }
  }

  /** Makes the next pull complete. */
  async resetCursor(): Promise<void> {
    if (this.checkpoint !== null) {
      await this.saveCursor(this.checkpoint.accountId, 0);
    }
  }
}
