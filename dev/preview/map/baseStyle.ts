import type { ExpressionSpecification, StyleSpecification } from 'maplibre-gl';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import statesJson from 'us-atlas/states-10m.json';
import { palettes, type MapTheme } from '../../../src/shared/theme';
import { TILE_URL } from '../settings';

const topology = statesJson as unknown as Topology<{ states: GeometryCollection; nation: GeometryCollection }>;
const NATION = feature(topology, topology.objects.nation);
const STATE_BORDERS = mesh(topology, topology.objects.states);

/** Valhalla numbers road classes from 0 (motorway) to 7 (service road). */
function scaleByRoadClass(width: number): ExpressionSpecification {
  return ['step', ['get', 'road_class'], width, 2, width * 0.75, 5, width * 0.45];
}

/** State outlines and the router's own roads. It needs no network. */
export function buildBaseStyle(theme: MapTheme): StyleSpecification {
  const palette = palettes[theme];
  return {
    version: 8,
    sources: {
      nation: { type: 'geojson', data: NATION },
      borders: { type: 'geojson', data: STATE_BORDERS },
      roads: { type: 'vector', tiles: [`${TILE_URL}/tiles/{z}/{x}/{y}.mvt`], minzoom: 4, maxzoom: 14 },
    },
    layers: [
      {
        id: 'background',
        type: 'background',
        paint: { 'background-color': ['interpolate', ['linear'], ['zoom'], 8, palette.mapWater, 10, palette.mapLand] },
      },
      { id: 'land', type: 'fill', source: 'nation', paint: { 'fill-color': palette.mapLand } },
      {
        id: 'borders',
        type: 'line',
        source: 'borders',
        maxzoom: 9,
        paint: { 'line-color': palette.outline, 'line-opacity': 0.4, 'line-dasharray': [3, 2] },
      },
      {
        id: 'roads',
        type: 'line',
        source: 'roads',
        'source-layer': 'edges',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: {
          'line-color': palette.mapRoad,
          'line-width': [
            'interpolate',
            ['exponential', 1.5],
            ['zoom'],
            4,
            scaleByRoadClass(0.8),
            10,
            scaleByRoadClass(2.5),
            16,
            scaleByRoadClass(16),
          ],
        },
      },
    ],
  };
}
