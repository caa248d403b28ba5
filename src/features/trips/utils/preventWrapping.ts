/** Replaces spaces with non-breaking ones, so that a number stays beside its unit. A list still wraps after "," and "·". */
export function preventWrapping(text: string): string {
  return text.replace(/([^,·]) /g, '$1\u00a0');
}
