const MAX_SEGMENT_LENGTH = 3;
// Gains below this share of the longest distance are rounding errors and would cause cycling.
const MIN_RELATIVE_GAIN = 16 * Number.EPSILON;
const RANDOM_SEED = 1;
const NEIGHBOR_COUNT = 10;
const MAX_PERTURBATION_COUNT = 600;
const PERTURBATIONS_PER_NODE = 12;

/** Returns the length of the open `path` under `distanceMatrix`. */
export const computePathLength = (distanceMatrix, path) => {
    let length = 0;
    for (let index = 1; index < path.length; index++) {
        length += distanceMatrix[path[index - 1]][path[index]];
    }
    return length;
};

const computeMedianEdgeLength = (distances, path) => {
    const lengths = path.slice(1).map((node, index) => distances[path[index]][node]);
    return lengths.sort((a, b) => a - b)[Math.floor(lengths.length / 2)];
};

/** Returns a Park-Miller generator of integers below `limit`, so that results are repeatable. */
const createRandomIntegerGenerator = () => {
    let state = RANDOM_SEED;
    return limit => {
        state = (state * 48271) % 2147483647;
        return state % limit;
    };
};

/**
 * Appends a terminal node at distance 0 from every node. With it fixed last and node 0 fixed
 * first, every movable node has a predecessor and a successor.
 */
const createGraph = distanceMatrix => {
    const terminal = distanceMatrix.length;
    // Mirroring one triangle makes the symmetry exact, which the search needs to terminate.
    const distances = distanceMatrix.map((row, from) => [
        ...row.map((distance, to) => (from < to ? distance : distanceMatrix[to][from])),
        0,
    ]);
    distances.push(Array(terminal + 1).fill(0));
    const neighbors = distances.map((row, node) =>
        [...row.keys()]
            .filter(other => other !== node)
            .sort((a, b) => row[a] - row[b])
            .slice(0, NEIGHBOR_COUNT),
    );
    const minGain = MIN_RELATIVE_GAIN * Math.max(...distances.map(row => Math.max(...row)));
    return { distances, neighbors, minGain };
};

/** Applies the first improving 2-opt move that joins `path[index]` to one of its neighbours. */
const applyReversal = ({ distances, neighbors, minGain }, path, index) => {
    const node = path[index];
    for (let direction = -1; direction <= 1; direction += 2) {
        const adjacent = path[index + direction];
        if (adjacent === undefined) {
            continue;
        }
        for (const neighbor of neighbors[node]) {
            const partialGain = distances[node][adjacent] - distances[node][neighbor];
            if (partialGain <= 0) {
                break;
            }
            const neighborIndex = path.indexOf(neighbor);
            const opposite = path[neighborIndex + direction];
            if (
                opposite !== undefined &&
                partialGain + distances[neighbor][opposite] - distances[adjacent][opposite] >
                    minGain
            ) {
                const startIndex = Math.min(index, neighborIndex) + (direction > 0 ? 1 : 0);
                const segment = path.splice(startIndex, Math.abs(index - neighborIndex));
                path.splice(startIndex, 0, ...segment.reverse());
                return [node, adjacent, neighbor, opposite];
            }
        }
    }
    return null;
};

/** Applies the first improving Or-opt move of the segment from `index` to `otherIndex`. */
const applySegmentMove = ({ distances, neighbors, minGain }, path, index, otherIndex) => {
    const startIndex = Math.min(index, otherIndex);
    const endIndex = Math.max(index, otherIndex);
    const node = path[index];
    const otherEnd = path[otherIndex];
    const previous = path[startIndex - 1];
    const next = path[endIndex + 1];
    if (previous === undefined || next === undefined) {
        return null;
    }
    const removalGain =
        distances[previous][path[startIndex]] +
        distances[path[endIndex]][next] -
        distances[previous][next];

    for (const neighbor of neighbors[node]) {
        const partialGain = removalGain - distances[node][neighbor];
        if (partialGain <= 0) {
            break;
        }
        const neighborIndex = path.indexOf(neighbor);
        for (let direction = -1; direction <= 1; direction += 2) {
            const opposite = path[neighborIndex + direction];
            const gapIndex = Math.max(neighborIndex, neighborIndex + direction);
            if (
                opposite !== undefined &&
                (gapIndex < startIndex || gapIndex > endIndex + 1) &&
                partialGain + distances[neighbor][opposite] - distances[otherEnd][opposite] >
                    minGain
            ) {
                const segment = path.splice(startIndex, endIndex - startIndex + 1);
                const isNodeFirst = segment[0] === node;
                const isAfterNeighbor = direction > 0;
                if (isNodeFirst !== isAfterNeighbor) {
                    segment.reverse();
                }
                path.splice(
                    gapIndex > endIndex ? gapIndex - segment.length : gapIndex,
                    0,
                    ...segment,
                );
                return [node, otherEnd, previous, next, neighbor, opposite];
            }
        }
    }
    return null;
};

/** Applies one improving move at `node`. Returns the nodes whose edges changed, or null. */
const applyMove = (graph, path, node) => {
    const index = path.indexOf(node);
    let changedNodes = applyReversal(graph, path, index);
    for (
        let offset = 1 - MAX_SEGMENT_LENGTH;
        !changedNodes && offset < MAX_SEGMENT_LENGTH;
        offset++
    ) {
        changedNodes = applySegmentMove(graph, path, index, index + offset);
    }
    return changedNodes;
};

/** Improves `path` in place, examining only `initialNodes` and the nodes that a move affects. */
const runLocalSearch = (graph, path, initialNodes) => {
    const pendingNodes = new Set(initialNodes);
    for (const node of pendingNodes) {
        pendingNodes.delete(node);
        applyMove(graph, path, node)?.forEach(changedNode => pendingNodes.add(changedNode));
    }
};

/** Swaps two adjacent random sections (a double bridge), which no single move can undo. */
const perturbPath = (path, getRandomInteger) => {
    const cuts = [0, 0, 0].map(() => 1 + getRandomInteger(path.length - 1)).sort((a, b) => a - b);
    const [first, second, third] = cuts;
    return {
        candidate: path
            .slice(0, first)
            .concat(path.slice(second, third), path.slice(first, second), path.slice(third)),
        changedNodes: cuts.flatMap(cut => [path[cut - 1], path[cut]]),
    };
};

/**
 * Returns the indexes of a short open path that starts at 0, by iterated local search.
 * `distanceMatrix` must be symmetric. The result is never longer than the identity order.
 */
export const optimizeRoute = distanceMatrix => {
    const nodeCount = distanceMatrix.length;
    const graph = createGraph(distanceMatrix);
    const getRandomInteger = createRandomIntegerGenerator();
    const perturbationCount = Math.min(MAX_PERTURBATION_COUNT, PERTURBATIONS_PER_NODE * nodeCount);

    let path = [...graph.distances.keys()];
    runLocalSearch(graph, path, path);
    let bestPath = path;
    let bestLength = computePathLength(graph.distances, path);
    // Continuing from a path up to one median edge longer lets the search leave a local optimum.
    const tolerance = computeMedianEdgeLength(graph.distances, path);

    for (let round = 0; round < perturbationCount; round++) {
        const { candidate, changedNodes } = perturbPath(path, getRandomInteger);
        runLocalSearch(graph, candidate, changedNodes);
        const length = computePathLength(graph.distances, candidate);
        if (length < bestLength - graph.minGain) {
            bestPath = candidate;
            bestLength = length;
        }
        if (length <= bestLength + tolerance) {
            path = candidate;
        }
    }
    return bestPath.slice(0, nodeCount);
};
