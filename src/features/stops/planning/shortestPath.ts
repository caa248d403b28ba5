// Both exceed any sum of node costs, so a path has as few short edges as possible, then as few overlong ones.
const SHORT_EDGE_COST = 1e13;
const OVERLONG_EDGE_COST = 1e11;

export interface PathNode {
  position: number;
  /** Added to the edges on both sides of the node. Only the last node's may be negative. */
  extraLength: number;
  cost: number;
}

export interface PathRules {
  /** Compared with the distance between two positions, without `extraLength`. */
  minEdgeLength: number;
  maxEdgeLength: number;
  /** An edge may exceed `maxEdgeLength` only if every node that it skips is within this distance of one of its ends. */
  gapTolerance: number;
  /** The cost of an edge that ends before the last node. It must not rise with `distance` up to `maxEdgeLength`. */
  getEdgeCost: (distance: number) => number;
}

export interface PathEdge {
  startIndex: number;
  endIndex: number;
  /** The length above `maxEdgeLength`, or 0. */
  excessLength: number;
}

/** The last edge of the cheapest path to a node. */
interface BestEdge extends Omit<PathEdge, 'endIndex'> {
  totalCost: number;
  /** The first later node whose `totalCost` is no higher, once there is one. */
  nextCheaperIndex?: number;
}

/** The cheapest path from the first node to the last. `nodes` are in ascending order of position. */
export function findShortestPath(
  nodes: readonly PathNode[],
  { minEdgeLength, maxEdgeLength, gapTolerance, getEdgeCost }: PathRules,
): PathEdge[] {
  const lastIndex = nodes.length - 1;
  const minLastStartPosition = nodes[lastIndex].position + nodes[lastIndex].extraLength - maxEdgeLength;
  const bestEdges: BestEdge[] = [{ totalCost: 0, startIndex: 0, excessLength: 0 }];
  /** A stack of the edges that have no `nextCheaperIndex` yet, in ascending order of cost. */
  const unlinkedEdges = [...bestEdges];
  /** The last node that is more than `gapTolerance` before the edge's end. */
  let distantIndex = 0;
  /** No edge to this end or a later one starts before this node. */
  let firstStartIndex = 0;

  for (let endIndex = 1; endIndex <= lastIndex; endIndex++) {
    const end = nodes[endIndex];
    while (nodes[distantIndex + 1].position < end.position - gapTolerance) {
      distantIndex++;
    }
    const minOverlongStartPosition = nodes[distantIndex].position - gapTolerance;
    const minStartPosition = Math.min(end.position - maxEdgeLength, minOverlongStartPosition, minLastStartPosition);
    while (nodes[firstStartIndex].position < minStartPosition) {
      firstStartIndex++;
    }

    let bestEdge: BestEdge = { totalCost: Infinity, startIndex: 0, excessLength: 0 };
    for (let startIndex = firstStartIndex; startIndex < endIndex;) {
      const start = nodes[startIndex];
      const distance = end.position - start.position;
      const length = distance + start.extraLength + end.extraLength;
      const excessLength = Math.max(0, length - maxEdgeLength);
      const isAllowed = excessLength === 0 || start.position >= minOverlongStartPosition;
      const edgeCost =
        (distance < minEdgeLength ? SHORT_EDGE_COST : 0) +
        (excessLength > 0 ? OVERLONG_EDGE_COST : 0) +
        (endIndex < lastIndex ? getEdgeCost(distance) : 0);
      const totalCost = bestEdges[startIndex].totalCost + edgeCost + end.cost;
      if (isAllowed && totalCost <= bestEdge.totalCost) {
        bestEdge = { totalCost, startIndex, excessLength };
      }
      // After an edge that fits, a later start has a shorter edge, so it can win only with a cheaper path.
      startIndex = excessLength > 0 ? startIndex + 1 : (bestEdges[startIndex].nextCheaperIndex ?? endIndex);
    }

    while (unlinkedEdges.length > 0 && unlinkedEdges.at(-1)!.totalCost >= bestEdge.totalCost) {
      unlinkedEdges.pop()!.nextCheaperIndex = endIndex;
    }
    unlinkedEdges.push(bestEdge);
    bestEdges.push(bestEdge);
  }

  const path: PathEdge[] = [];
  for (let endIndex = lastIndex; endIndex > 0; endIndex = bestEdges[endIndex].startIndex) {
    const { startIndex, excessLength } = bestEdges[endIndex];
    path.unshift({ startIndex, endIndex, excessLength });
  }
  return path;
}
