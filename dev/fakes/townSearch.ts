import type { Coordinate } from '../../src/shared/api/types';
import { STATE_NAMES } from '../towns/states';
import type { Town } from '../towns/towns';

export interface SearchEntry extends Town {
  layer: 'city' | 'state';
  /** Normalized spellings: the name alone, then with the state's code, then with the state's name. */
  labels: string[];
  words: string[];
}

const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);
/** An exact match outranks a partial match with up to this many times its population. */
const EXACT_MATCH_WEIGHT = 1000;
const PREFIX_MATCH_WEIGHT = 30;
/** Ranks the city of New York above the state. */
const STATE_POPULATION_WEIGHT = 0.25;

function splitWords(text: string): string[] {
  const plainText = text
    .normalize('NFD')
    .replace(/[\p{Mark}.'’]/gu, '')
    .toLowerCase();
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

function normalizeText(text: string): string {
  return splitWords(text)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join(' ')
    .replace(/^(new york city|nyc)\b/, 'new york')
    .replace(/ (us|usa|united states)$/, '');
}

function buildEntry(town: Town, layer: SearchEntry['layer']): SearchEntry {
  const { name, stateCode } = town;
  const spellings =
    layer === 'state' ? [name, stateCode] : [name, `${name} ${stateCode}`, `${name} ${STATE_NAMES[stateCode]}`];
  const labels = spellings.map(normalizeText);
  return { ...town, layer, labels, words: splitWords(`${name} ${labels.join(' ')}`) };
}

export function findNearestTown<Candidate extends Town>(towns: Candidate[], { lat, lon }: Coordinate): Candidate {
  const getDistanceDeg = (town: Town): number => Math.hypot(town.lat - lat, town.lon - lon);
  return towns.reduce((nearest, town) => (getDistanceDeg(town) < getDistanceDeg(nearest) ? town : nearest));
}

/** Locates the state at its most central town, so that a route can start or end there. */
function buildStateEntry(stateTowns: Town[]): SearchEntry {
  const sumField = (key: 'lat' | 'lon' | 'population'): number => stateTowns.reduce((sum, town) => sum + town[key], 0);
  const center = { lat: sumField('lat') / stateTowns.length, lon: sumField('lon') / stateTowns.length };
  const centralTown = findNearestTown(stateTowns, center);
  return buildEntry(
    {
      ...centralTown,
      name: STATE_NAMES[centralTown.stateCode],
      population: sumField('population') * STATE_POPULATION_WEIGHT,
    },
    'state',
  );
}

export function buildSearchEntries(towns: Town[]): SearchEntry[] {
  const stateCodes = [...new Set(towns.map((town) => town.stateCode))];
  return [
    ...towns.map((town) => buildEntry(town, 'city')),
    ...stateCodes.map((stateCode) => buildStateEntry(towns.filter((town) => town.stateCode === stateCode))),
  ];
}

function getMatchWeight({ labels, words }: SearchEntry, query: string, queryWords: string[]): number {
  if (labels.includes(query)) {
    return EXACT_MATCH_WEIGHT;
  }
  if (labels.some((label) => label.startsWith(query))) {
    return PREFIX_MATCH_WEIGHT;
  }
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord))) ? 1 : 0;
}

/** Returns the entries that match `text`, best first. */
export function searchEntries(entries: SearchEntry[], text: string): SearchEntry[] {
  const query = normalizeText(text);
  if (query === '') {
    return [];
  }
  const queryWords = query.split(' ');
  return entries
    .map((entry) => ({ entry, score: getMatchWeight(entry, query, queryWords) * (entry.population + 1) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ entry }) => entry);
}
