import { buildForecast, buildWeather } from '../testing/weatherBuilders';
import { buildWeatherBadge } from './weatherSummary';

test.each([
  ['64° · Sunny', {}, undefined],
  ['64° · Storms', { condition: 'Chance Showers And Thunderstorms' }, undefined],
  ['64° · High wind', { windMph: 25 }, 'warning'],
  ['64° · Frost', { forecast: buildForecast({ lowF: 32 }) }, 'warning'],
  ['Flood Watch', { alerts: ['Flood Watch'], windMph: 40 }, 'warning'],
  ['64° · 2 h ago', { ageMin: 125 }, undefined],
])('a weather badge reads "%s"', (expectedLabel, overrides, expectedColor) => {
  const { label, color } = buildWeatherBadge(buildWeather(overrides), 'imperial', Date.now(), false);

  expect({ label, color }).toEqual({ label: expectedLabel, color: expectedColor });
});

test('a metric weather badge is in degrees Celsius', () => {
  expect(buildWeatherBadge(buildWeather(), 'metric', Date.now(), false).label).toBe('18° · Sunny');
});
