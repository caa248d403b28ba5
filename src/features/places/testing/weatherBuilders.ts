import { addDays, formatISO, subMinutes } from 'date-fns';
import type { ForecastDay, WeatherSnapshot } from '../../../shared/api/types';

export function buildForecast(overrides: Partial<ForecastDay> = {}): ForecastDay[] {
  return [0, 1, 2].map((dayOffset) => ({
    date: formatISO(addDays(Date.now(), dayOffset), { representation: 'date' }),
    condition: 'Sunny',
    highF: 70,
    lowF: 45,
    windMph: 9,
    ...overrides,
  }));
}

export function buildWeather({
  ageMin = 0,
  ...overrides
}: Partial<WeatherSnapshot> & { ageMin?: number } = {}): WeatherSnapshot {
  return {
    placeId: 'node-1',
    fetchedAt: subMinutes(Date.now(), ageMin).toISOString(),
    tempF: 64,
    condition: 'Mostly Sunny',
    windMph: 9,
    alerts: [],
    areAlertsKnown: true,
    forecast: buildForecast(),
    ...overrides,
  };
}
