import type { Coordinate } from '../../src/shared/api/types';

export interface DailyWeather {
  highF: number;
  lowF: number;
  windMph: number;
  windDirection: string;
  precipitationPercent: number;
  dayCondition: string;
  nightCondition: string;
}

const FREEZING_F = 32;
const FROST_F = 35;
const WIND_ADVISORY_MPH = 30;
const WARMEST_HOUR = 15;
const WIND_DIRECTIONS = ['S', 'SW', 'W', 'NW', 'N'];
const SKY_STATES = [
  { dayCondition: 'Sunny', nightCondition: 'Clear', precipitationPercent: 0 },
  { dayCondition: 'Sunny', nightCondition: 'Mostly Clear', precipitationPercent: 0 },
  { dayCondition: 'Mostly Sunny', nightCondition: 'Mostly Clear', precipitationPercent: 0 },
  { dayCondition: 'Partly Sunny', nightCondition: 'Partly Cloudy', precipitationPercent: 10 },
  { dayCondition: 'Mostly Cloudy', nightCondition: 'Cloudy', precipitationPercent: 20 },
  { dayCondition: 'Chance Rain Showers', nightCondition: 'Light Rain', precipitationPercent: 50 },
  { dayCondition: 'Showers And Thunderstorms', nightCondition: 'Rain Showers', precipitationPercent: 80 },
];

/** Returns a value from 0 up to 1 that varies smoothly with `coordinate` and `phase`. */
function sampleField({ lat, lon }: Coordinate, phase: number): number {
  return 0.5 + 0.3 * Math.sin(1.7 * lon + 0.6 * lat + phase) + 0.199 * Math.sin(0.5 * lon - 1.9 * lat + 2 * phase);
}

/** Invents the weather `dayOffset` days from today. It does not depend on the date, so tests can rely on it. */
export function computeDailyWeather(coordinate: Coordinate, dayOffset: number): DailyWeather {
  const temperatureLevel = sampleField(coordinate, 0.5 * dayOffset);
  const windLevel = sampleField(coordinate, 2 + 0.8 * dayOffset);
  const cloudLevel = sampleField(coordinate, 4 + 1.1 * dayOffset);
  const highF = Math.round(108 - 1.3 * coordinate.lat + 28 * temperatureLevel);
  return {
    highF,
    lowF: highF - Math.round(32 - 12 * cloudLevel),
    windMph: Math.round(5 + 36 * windLevel ** 3),
    windDirection: WIND_DIRECTIONS[Math.floor(windLevel * WIND_DIRECTIONS.length)],
    ...SKY_STATES[Math.floor(cloudLevel * SKY_STATES.length)],
  };
}

export function computeHourlyTemperatureF({ highF, lowF }: DailyWeather, hour: number): number {
  const fractionOfRange = (1 + Math.cos((2 * Math.PI * (hour - WARMEST_HOUR)) / 24)) / 2;
  return Math.round(lowF + (highF - lowF) * fractionOfRange);
}

export function listAlertEvents({ lowF, windMph }: DailyWeather): string[] {
  const events = [];
  if (windMph >= WIND_ADVISORY_MPH) {
    events.push('Wind Advisory');
  }
  if (lowF <= FROST_F) {
    events.push(lowF <= FREEZING_F ? 'Freeze Warning' : 'Frost Advisory');
  }
  return events;
}
