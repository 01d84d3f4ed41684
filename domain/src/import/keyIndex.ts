/** Keeps an import linear when thousands of records share one name or barcode. */
const MAX_CANDIDATES = 200;

/** Finds records by id, or by any of the keys that `listKeys` derives from them. */
export class KeyIndex<Entry extends { id: string }> {
  private readonly entriesById = new Map<string, Entry>();
  private readonly entriesByKey = new Map<string, Set<Entry>>();

  constructor(private readonly listKeys: (entry: Entry) => string[]) {}

  /** Replaces the entry that has the same id, so that later rows of a file see what earlier rows changed. */
  saveEntry(entry: Entry): void {
    const previous = this.findById(entry.id);
    if (previous !== undefined)
      for (const key of this.listKeys(previous)) this.entriesByKey.get(key)?.delete(previous);
    this.entriesById.set(entry.id, entry);
    for (const key of this.listKeys(entry))
      this.entriesByKey.set(key, (this.entriesByKey.get(key) ?? new Set<Entry>()).add(entry));
  }

  findById(id: string): Entry | undefined {
    return this.entriesById.get(id);
  }

  findByKey(key: string): Entry[] {
    const candidates: Entry[] = [];
    for (const entry of this.entriesByKey.get(key) ?? []) {
      if (candidates.length === MAX_CANDIDATES) break;
      candidates.push(entry);
    }
    return candidates;
  }
}
