/** Exceeds any sum of node costs, so a path has as few overlong edges as possible. */
const OVERLONG_EDGE_COST = 1e11;

export interface PathNode {
  position: number;
  /** Added to the edges on both sides of the node, since a detour can fall entirely on either. */
  detour: number;
  cost: number;
}

export interface PathRules {
  maxEdgeLength: number;
  /** An edge may exceed `maxEdgeLength` only if every node that it skips is within this distance of one of its ends. */
  gapTolerance: number;
  /** The cost of an edge that ends before the last node. */
  getEdgeCost: (length: number) => number;
}

export interface PathEdge {
  endIndex: number;
  isOverlong: boolean;
}

/** The cheapest path from the first node to the last. `nodes` are in ascending order of position. */
export function findShortestPath(
  nodes: readonly PathNode[],
  { maxEdgeLength, gapTolerance, getEdgeCost }: PathRules,
): PathEdge[] {
  const lastIndex = nodes.length - 1;
  const bestEdges = [{ totalCost: 0, startIndex: 0, isOverlong: false }];
  /** The last node that is more than `gapTolerance` before the edge's end. */
  let distantIndex = 0;

  for (let endIndex = 1; endIndex <= lastIndex; endIndex++) {
    const end = nodes[endIndex];
    while (nodes[distantIndex + 1].position < end.position - gapTolerance) {
      distantIndex++;
    }
    const minStartPosition = Math.min(end.position - maxEdgeLength, nodes[distantIndex].position - gapTolerance);
    let bestEdge = { totalCost: Infinity, startIndex: 0, isOverlong: false };
    for (
      let startIndex = endIndex - 1;
      startIndex >= 0 && nodes[startIndex].position >= minStartPosition;
      startIndex--
    ) {
      const start = nodes[startIndex];
      const length = end.position - start.position + start.detour + end.detour;
      const isOverlong = length > maxEdgeLength;
      if (isOverlong && start.position < nodes[distantIndex].position - gapTolerance) {
        continue;
      }
      const edgeCost = (isOverlong ? OVERLONG_EDGE_COST : 0) + (endIndex < lastIndex ? getEdgeCost(length) : 0);
      const totalCost = bestEdges[startIndex].totalCost + edgeCost + end.cost;
      if (totalCost < bestEdge.totalCost) {
        bestEdge = { totalCost, startIndex, isOverlong };
      }
    }
    bestEdges.push(bestEdge);
  }

  const path: PathEdge[] = [];
  for (let endIndex = lastIndex; endIndex > 0; endIndex = bestEdges[endIndex].startIndex) {
    path.unshift({ endIndex, isOverlong: bestEdges[endIndex].isOverlong });
  }
  return path;
}
