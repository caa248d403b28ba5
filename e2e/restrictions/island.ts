import type { OsmDocument, Tags } from '../../dev/sampleRegion/osmDocument';
import type { Coordinate } from '../../src/shared/api/types';
import { getMetersPerDegree } from '../../src/shared/geometry/distance';

/** Meters east and north of an island's origin. */
export type Offset = [eastM: number, northM: number];

/** Draws a test's roads and places. */
export type Layout = (island: Island) => void;

/** One test's part of the map, connected to no other part. */
export class Island {
  private readonly points = new Map<string, Coordinate>();

  constructor(
    private readonly document: OsmDocument,
    private readonly origin: Coordinate,
  ) {}

  /** Equal offsets give the same object, so roads connect where they share an offset. */
  locate([eastM, northM]: Offset): Coordinate {
    const key = `${eastM},${northM}`;
    const scale = getMetersPerDegree(this.origin.lat);
    const point = this.points.get(key) ?? {
      lat: this.origin.lat + northM / scale.lat,
      lon: this.origin.lon + eastM / scale.lon,
    };
    this.points.set(key, point);
    return point;
  }

  locateAll(offsets: Offset[]): Coordinate[] {
    return offsets.map((offset) => this.locate(offset));
  }

  addRoad(tags: Tags, ...offsets: Offset[]): void {
    this.document.addWay(this.locateAll(offsets), { highway: 'secondary', ...tags });
  }

  /** Must precede the roads through the node. */
  addRoadNode(tags: Tags, offset: Offset): void {
    this.document.ensureWayNode(this.locate(offset), tags);
  }

  addPlace(tags: Tags, offset: Offset): void {
    this.document.addNode(this.locate(offset), tags);
  }
}
