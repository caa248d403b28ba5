import type { Detour, Stop, StopCategory, StopList } from '../../shared/api/types';
import { listKeys, readRecord, removeRecords, writeRecord, type StorageKey } from '../storage';
import { splitIntoChunks } from './splitIntoChunks';

const KEY_PREFIX = 'account/stops/';
/** About 200 kB a value. Android cannot read a value above 2 MB. */
const STOPS_PER_PAGE = 500;

interface StoredHeader extends Omit<StopList, 'stops'> {
  savedAtMs: number;
  pageCount: number;
}

interface StoredPage {
  /** Differs from the header's value after an interrupted write. */
  savedAtMs: number;
  stops: Stop[];
}

function buildKey(routeId: string, category: StopCategory, part: 'header' | number): StorageKey {
  return `${KEY_PREFIX}${routeId}/${category}/${part}`;
}

function buildDetourKey(routeId: string, { place, routeMile }: Stop): StorageKey {
  return `${KEY_PREFIX}${routeId}/detours/${place.id}/${routeMile}`;
}

function parseRouteId(key: StorageKey): string {
  return key.slice(KEY_PREFIX.length).split('/')[0];
}

export async function writeStopList(routeId: string, category: StopCategory, list: StopList): Promise<void> {
  const { stops, ...status } = list;
  const savedAtMs = Date.now();
  const pages = splitIntoChunks(stops, STOPS_PER_PAGE);
  await Promise.all([
    ...pages.map((pageStops, pageIndex) =>
      writeRecord<StoredPage>(buildKey(routeId, category, pageIndex), { savedAtMs, stops: pageStops }),
    ),
    writeRecord<StoredHeader>(buildKey(routeId, category, 'header'), { ...status, savedAtMs, pageCount: pages.length }),
  ]);
}

/** Null when no list is stored, or only some of its pages are. */
export async function readStopList(routeId: string, category: StopCategory): Promise<StopList | null> {
  const header = await readRecord<StoredHeader>(buildKey(routeId, category, 'header'));
  if (header === null) {
    return null;
  }
  const { savedAtMs, pageCount, ...status } = header;
  const pages = await Promise.all(
    Array.from({ length: pageCount }, (_, pageIndex) => readRecord<StoredPage>(buildKey(routeId, category, pageIndex))),
  );
  const isIntact = pages.every((page): page is StoredPage => page?.savedAtMs === savedAtMs);
  return isIntact ? { ...status, stops: pages.flatMap((page) => page.stops) } : null;
}

export async function hasCompleteStopList(routeId: string, category: StopCategory): Promise<boolean> {
  const header = await readRecord<StoredHeader>(buildKey(routeId, category, 'header'));
  return header?.isComplete ?? false;
}

export async function writeDetour(routeId: string, stop: Stop, detour: Detour): Promise<void> {
  await writeRecord(buildDetourKey(routeId, stop), detour);
}

export function readDetour(routeId: string, stop: Stop): Promise<Detour | null> {
  return readRecord<Detour>(buildDetourKey(routeId, stop));
}

/** Removes the lists and detours of every other route. */
export async function pruneStopLists(isRouteInUse: (routeId: string) => boolean): Promise<void> {
  const keys = await listKeys(KEY_PREFIX);
  await removeRecords(keys.filter((key) => !isRouteInUse(parseRouteId(key))));
}
