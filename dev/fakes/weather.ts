import { millisecondsInHour } from 'date-fns/constants';
import { type Context, Hono } from 'hono';
import type { Coordinate } from '../../src/shared/api/types';
import { computeDailyWeather, computeHourlyTemperatureF, listAlertEvents } from './weatherModel';

const GRID_ID = 'DEV';
const GRID_CELLS_PER_DEGREE = 40;
const HOURS_PER_DAY = 24;
const DAY_START_HOUR = 6;
const HALF_DAY_HOURS = 12;
const HALF_DAY_PERIOD_COUNT = 14;
const HOURLY_PERIOD_COUNT = 48;

function parseCoordinate(text: string): Coordinate {
  const [lat, lon] = text.split(',').map(Number);
  return { lat, lon };
}

function getCellCenter(cell: string): Coordinate {
  const [gridX, gridY] = cell.split(',').map(Number);
  return { lat: gridY / GRID_CELLS_PER_DEGREE - 90, lon: gridX / GRID_CELLS_PER_DEGREE - 180 };
}

/** Approximates the time zone of a point in the western hemisphere. */
function getHoursBehindUtc({ lon }: Coordinate): number {
  return Math.max(0, Math.round(-lon / 15));
}

/** `localHour` counts hours since the epoch on the local clock. */
function formatLocalHour(localHour: number, coordinate: Coordinate): string {
  const offset = `-${String(getHoursBehindUtc(coordinate)).padStart(2, '0')}:00`;
  return new Date(localHour * millisecondsInHour).toISOString().replace('.000Z', offset);
}

function buildForecast(coordinate: Coordinate, periodHours: number, periodCount: number): object {
  const currentHour = Math.floor(Date.now() / millisecondsInHour) - getHoursBehindUtc(coordinate);
  const firstStartHour = currentHour - ((currentHour - DAY_START_HOUR) % periodHours);
  const getDayNumber = (hour: number): number => Math.floor((hour - DAY_START_HOUR) / HOURS_PER_DAY);

  const periods = Array.from({ length: periodCount }, (_, index) => {
    const startHour = firstStartHour + index * periodHours;
    const isDaytime = (startHour - DAY_START_HOUR) % HOURS_PER_DAY < HALF_DAY_HOURS;
    const weather = computeDailyWeather(coordinate, getDayNumber(startHour) - getDayNumber(currentHour));
    const extremeF = isDaytime ? weather.highF : weather.lowF;
    return {
      number: index + 1,
      startTime: formatLocalHour(Math.max(startHour, currentHour), coordinate),
      endTime: formatLocalHour(startHour + periodHours, coordinate),
      isDaytime,
      temperature: periodHours === HALF_DAY_HOURS ? extremeF : computeHourlyTemperatureF(weather, startHour),
      temperatureUnit: 'F',
      probabilityOfPrecipitation: { unitCode: 'wmoUnit:percent', value: weather.precipitationPercent },
      windSpeed: `${weather.windMph} mph`,
      windDirection: weather.windDirection,
      shortForecast: isDaytime ? weather.dayCondition : weather.nightCondition,
    };
  });
  return { type: 'Feature', properties: { updateTime: new Date().toISOString(), periods } };
}

function buildAlerts(coordinate: Coordinate): object {
  const expires = new Date(Date.now() + HALF_DAY_HOURS * millisecondsInHour).toISOString();
  const features = listAlertEvents(computeDailyWeather(coordinate, 0)).map((event) => ({
    type: 'Feature',
    properties: { event, status: 'Actual', severity: 'Moderate', headline: null, onset: null, expires, ends: expires },
  }));
  return { type: 'FeatureCollection', features };
}

function buildPoint(coordinate: Coordinate): object {
  return {
    type: 'Feature',
    properties: {
      gridId: GRID_ID,
      gridX: Math.round((coordinate.lon + 180) * GRID_CELLS_PER_DEGREE),
      gridY: Math.round((coordinate.lat + 90) * GRID_CELLS_PER_DEGREE),
      timeZone: `Etc/GMT+${getHoursBehindUtc(coordinate)}`,
    },
  };
}

function sendGeoJson(context: Context, body: object): Response {
  return context.json(body, 200, { 'Content-Type': 'application/geo+json' });
}

/** Serves invented weather in the format of the National Weather Service API. */
export function createWeatherApp(): Hono {
  return new Hono()
    .get('/points/:point', (context) => sendGeoJson(context, buildPoint(parseCoordinate(context.req.param('point')))))
    .get(`/gridpoints/${GRID_ID}/:cell/forecast`, (context) =>
      sendGeoJson(
        context,
        buildForecast(getCellCenter(context.req.param('cell')), HALF_DAY_HOURS, HALF_DAY_PERIOD_COUNT),
      ),
    )
    .get(`/gridpoints/${GRID_ID}/:cell/forecast/hourly`, (context) =>
      sendGeoJson(context, buildForecast(getCellCenter(context.req.param('cell')), 1, HOURLY_PERIOD_COUNT)),
    )
    .get('/alerts/active', (context) =>
      sendGeoJson(context, buildAlerts(parseCoordinate(context.req.query('point') ?? ''))),
    );
}
