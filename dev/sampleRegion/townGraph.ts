import { Delaunay } from 'd3-delaunay';
import type { Town } from '../towns/towns';

/** cos(39°): makes the triangulation's plane about conformal in the middle of the country. */
const LONGITUDE_SCALE = 0.777;

/** Returns the cosine of the angle between `first` and `second`, as seen from `vertex`. */
function computeAngleCosine(vertex: Town, first: Town, second: Town): number {
  const getDirectionRad = (town: Town): number =>
    Math.atan2(town.lat - vertex.lat, (town.lon - vertex.lon) * LONGITUDE_SCALE);
  return Math.cos(getDirectionRad(first) - getDirectionRad(second));
}

/** The Delaunay triangulation of a list of towns. */
export class TownGraph {
  private readonly neighbors: Map<Town, Town[]>;

  constructor(private readonly towns: Town[]) {
    const delaunay = Delaunay.from(
      towns,
      (town) => town.lon * LONGITUDE_SCALE,
      (town) => town.lat,
    );
    this.neighbors = new Map(
      towns.map((town, index) => [
        town,
        Array.from(delaunay.neighbors(index), (neighborIndex) => towns[neighborIndex]),
      ]),
    );
  }

  /** `label` is a name and a state code: "Moab UT". */
  getTown(label: string): Town {
    const town = this.towns.find(({ name, stateCode }) => label.startsWith(name) && label === `${name} ${stateCode}`);
    if (town === undefined) {
      throw new Error(`Unknown town: label=${label}`);
    }
    return town;
  }

  /** Lists the pairs with no third town in the circle that has them as its diameter. They connect all towns. */
  listGabrielEdges(): [Town, Town][] {
    return this.towns.flatMap((start) => {
      const neighbors = this.getNeighbors(start);
      return neighbors
        .filter(
          (end) =>
            start.id < end.id &&
            neighbors.every((third) => third === end || computeAngleCosine(third, start, end) >= 0),
        )
        .map((end): [Town, Town] => [start, end]);
    });
  }

  /** Finds a path through `waypoints` by compass routing, which always arrives on a Delaunay triangulation. */
  findPath(waypoints: Town[]): Town[] {
    const path = [waypoints[0]];
    for (const waypoint of waypoints) {
      while (path[path.length - 1] !== waypoint) {
        const town = path[path.length - 1];
        const getAlignment = (neighbor: Town): number => computeAngleCosine(town, neighbor, waypoint);
        path.push(
          this.getNeighbors(town).reduce((best, neighbor) =>
            getAlignment(neighbor) > getAlignment(best) ? neighbor : best,
          ),
        );
      }
    }
    return path;
  }

  private getNeighbors(town: Town): Town[] {
    return this.neighbors.get(town) ?? [];
  }
}
