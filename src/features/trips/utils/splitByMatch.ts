export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORD_SEPARATOR = /([\s,.-]+)/;

/** Splits `text` so that each word prefix that `query` contains as a word is its own segment. */
export function splitByMatch(text: string, query: string): TextSegment[] {
  const terms = query
    .toLowerCase()
    .split(WORD_SEPARATOR)
    .filter((term) => !WORD_SEPARATOR.test(term));
  return text
    .split(WORD_SEPARATOR)
    .flatMap((word) => {
      const matchLength = Math.max(...terms.map((term) => (word.toLowerCase().startsWith(term) ? term.length : 0)));
      return [
        { text: word.slice(0, matchLength), isMatch: true },
        { text: word.slice(matchLength), isMatch: false },
      ];
    })
    .filter((segment) => segment.text !== '');
}
