import { useQuery, type Query, type UseQueryResult } from '@tanstack/react-query';
import type { WeatherSnapshot } from '../../shared/api/types';
import { sendRequest } from '../session/sendRequest';
import { readRecord, readRecords, removeRecords, writeRecord, type StorageKey } from '../storage';
import { restoreQueryData } from './restoreQueryData';

const KEY_PREFIX = 'account/weather/';
const MAX_FRESH_AGE_MS = 30 * 60_000;
/** By then a snapshot's three forecast days have passed. */
const MAX_SAVED_AGE_MS = 3 * 24 * 60 * 60_000;
/** During a weather outage the server returns old snapshots, which are not requested again sooner than this. */
const MIN_STALE_TIME_MS = 60_000;
/** A row that scrolls out of view within this time sends no request. */
const REQUEST_DELAY_MS = 150;

function buildKey(placeId: string): StorageKey {
  return `${KEY_PREFIX}${placeId}`;
}

function getAgeMs(snapshot: WeatherSnapshot, nowMs: number): number {
  return nowMs - Date.parse(snapshot.fetchedAt);
}

export function isWeatherOutdated(snapshot: WeatherSnapshot, nowMs: number): boolean {
  return getAgeMs(snapshot, nowMs) > MAX_FRESH_AGE_MS;
}

function getStaleTimeMs({ state: { data, dataUpdatedAt } }: Query<WeatherSnapshot>): number {
  return data === undefined ? 0 : Math.max(MIN_STALE_TIME_MS, MAX_FRESH_AGE_MS - getAgeMs(data, dataUpdatedAt));
}

async function loadWeather(placeId: string, signal: AbortSignal): Promise<WeatherSnapshot> {
  const savedSnapshot = await restoreQueryData(['weather', placeId], () =>
    readRecord<WeatherSnapshot>(buildKey(placeId)),
  );
  if (savedSnapshot !== undefined && !isWeatherOutdated(savedSnapshot, Date.now())) {
    return savedSnapshot;
  }
  await new Promise((resolve) => setTimeout(resolve, REQUEST_DELAY_MS));
  const snapshot = await sendRequest<WeatherSnapshot>({ url: `/weather/${encodeURIComponent(placeId)}`, signal });
  void writeRecord(buildKey(placeId), snapshot);
  return snapshot;
}

/** Refreshes a snapshot older than 30 minutes on mount. `data` keeps the last snapshot when that fails. */
export function useWeather(placeId: string): UseQueryResult<WeatherSnapshot> {
  return useQuery<WeatherSnapshot>({
    queryKey: ['weather', placeId],
    queryFn: ({ signal }) => loadWeather(placeId, signal),
    staleTime: getStaleTimeMs,
  });
}

export async function pruneWeather(): Promise<void> {
  const snapshots = await readRecords<WeatherSnapshot>(KEY_PREFIX);
  const expiredSnapshots = snapshots.filter((snapshot) => getAgeMs(snapshot, Date.now()) > MAX_SAVED_AGE_MS);
  await removeRecords(expiredSnapshots.map(({ placeId }) => buildKey(placeId)));
}
