export const FACT_SEPARATOR = ' · ';

/** "Exit 185 · 0.9 mi detour". Unknown values are omitted. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(FACT_SEPARATOR);
}
