import { Marker, type Map as MapLibreMap, type Point } from 'maplibre-gl';
import { useEffect, useState } from 'react';
import { palettes, type MapTheme } from '../../../src/shared/theme';
import { TILE_URL } from '../settings';

const MIN_LABEL_SPACING = { x: 120, y: 56 };
const LABEL_OFFSET: [number, number] = [0, 24];

interface Town {
  name: string;
  lat: number;
  lon: number;
  population: number;
}

let townsRequest: Promise<Town[]> | undefined;

async function fetchTownsByPopulation(): Promise<Town[]> {
  const response = await fetch(`${TILE_URL}/towns.json`);
  const towns = (await response.json()) as Town[];
  return towns.sort((first, second) => second.population - first.population);
}

/** The largest towns in view whose labels do not collide. */
function selectVisibleTowns(map: MapLibreMap, towns: Town[]): Town[] {
  const bounds = map.getBounds();
  const labelPoints: Point[] = [];
  return towns.filter(({ lat, lon }) => {
    if (!bounds.contains([lon, lat])) {
      return false;
    }
    const point = map.project([lon, lat]);
    const hasCollision = labelPoints.some(
      ({ x, y }) => Math.abs(x - point.x) < MIN_LABEL_SPACING.x && Math.abs(y - point.y) < MIN_LABEL_SPACING.y,
    );
    if (!hasCollision) {
      labelPoints.push(point);
    }
    return !hasCollision;
  });
}

function createLabel(town: Town, theme: MapTheme): Marker {
  const element = document.createElement('div');
  element.className = 'town-label';
  element.dataset.name = town.name;
  element.ariaHidden = 'true';
  element.style.color = palettes[theme].textSecondary;
  element.style.textShadow = `0 0 3px ${palettes[theme].mapLand}`;
  return new Marker({ element, offset: LABEL_OFFSET }).setLngLat([town.lon, town.lat]);
}

/** Town names as DOM elements, since MapLibre's text layers need font files. */
export function TownLabels({ map, theme }: { map: MapLibreMap; theme: MapTheme }): null {
  const [towns, setTowns] = useState<Town[]>([]);

  useEffect(() => {
    townsRequest ??= fetchTownsByPopulation();
    townsRequest.then(setTowns, () => {
      townsRequest = undefined;
    });
  }, []);

  useEffect(() => {
    let labels: Marker[] = [];
    const removeLabels = (): void => labels.forEach((label) => label.remove());
    const drawLabels = (): void => {
      removeLabels();
      labels = selectVisibleTowns(map, towns).map((town) => createLabel(town, theme).addTo(map));
    };
    drawLabels();
    map.on('moveend', drawLabels);
    return () => {
      map.off('moveend', drawLabels);
      removeLabels();
    };
  }, [map, towns, theme]);

  return null;
}
