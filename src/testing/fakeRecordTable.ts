import { isDeepStrictEqual } from 'node:util';

interface Row {
  id: string;
  revision: number;
  changeNumber: number;
  /** Null for a tombstone. */
  content: any;
}

/** One account's rigs or trips, by the rules of `docs/sync.md`. `e2e/sync.spec.ts` compares it with the real server. */
export class FakeRecordTable {
  private readonly rowsById = new Map<string, Row>();
  private readonly writeLog: { baseRevision: number; content: object; revision: number }[] = [];
  private lastChangeNumber = 0;

  saveRow(id: string, revision: number, content: object | null) {
    this.rowsById.set(id, { id, revision, content, changeNumber: ++this.lastChangeNumber });
  }

  listRows(since = 0): Row[] {
    return [...this.rowsById.values()]
      .filter(({ changeNumber }) => changeNumber > since)
      .sort((first, second) => second.changeNumber - first.changeNumber);
  }

  listChanges(since = 0) {
    const rows = this.listRows(since);
    return {
      records: rows.filter(({ content }) => content).map(({ content, revision }) => ({ ...content, revision })),
      tombstones: rows.filter(({ content }) => !content).map(({ id, revision }) => ({ id, revision })),
      cursor: rows[0]?.changeNumber ?? since,
    };
  }

  /** Returns the revision that has `content`, or null on a conflict. */
  putRecord<Content extends { id: string }>(content: Content, baseRevision = 0): number | null {
    const loggedWrite = this.writeLog.find(
      (write) => write.baseRevision === baseRevision && isDeepStrictEqual(write.content, content),
    );
    if (loggedWrite) {
      return loggedWrite.revision;
    }
    const row = this.rowsById.get(content.id);
    if (!isDeepStrictEqual(row?.content, content)) {
      if (row && row.revision !== baseRevision) {
        return null;
      }
      this.saveRow(content.id, baseRevision + 1, content);
    }
    const { revision } = this.rowsById.get(content.id)!;
    this.writeLog.push({ baseRevision, content, revision });
    return revision;
  }

  /** Returns false on a conflict. */
  deleteRecord(id: string, baseRevision: number): boolean {
    const row = this.rowsById.get(id);
    if (row?.content && row.revision === baseRevision) {
      this.saveRow(id, baseRevision + 1, null);
    }
    return !this.rowsById.get(id)?.content;
  }
}
