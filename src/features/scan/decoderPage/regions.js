import { CELL_SIZE, measureEdges } from "./edges.js";
import { renderRegion } from "./greyscale.js";

// A region is a rotated rectangle {kind, x, y, width, height, angle} centred on x and y.
// Its kind is "linear" (1D barcode), "matrix" (QR or DataMatrix) or "full" (whole photo).

const OVERVIEW_SIZE = 1600;
const MAX_CLUSTERS_PER_KIND = 60;
const MIN_CLUSTER_CELLS = 12;
// A single long edge also scores as linear, but its cluster is narrower than this.
const MIN_WIDTH_CELLS = 5.5;
// A peak needs this fraction of the best score, and a cluster's cell this fraction of its peak's.
const PEAK_THRESHOLD = 0.2;
const CLUSTER_THRESHOLD = 0.3;
// Makes room for the quiet zone.
const MARGIN_FACTOR = 1.5;

const getVectorLength = ({ x, y }, cell) =>
  Math.sqrt(x[cell] * x[cell] + y[cell] * y[cell]);

const DETECTORS = [
  {
    kind: "linear",
    vectorName: "parallel",
    angleMultiple: 2,
    maxRegionCount: 6,
    scoreCell: (edges, cell) =>
      3 * getVectorLength(edges.parallel, cell) - 2 * edges.magnitudes[cell],
  },
  {
    kind: "matrix",
    vectorName: "orthogonal",
    angleMultiple: 4,
    // Lettering scores as a matrix too, and can outrank a small lot code.
    maxRegionCount: 14,
    scoreCell: (edges, cell) =>
      (edges.magnitudes[cell] + 3 * getVectorLength(edges.orthogonal, cell)) /
        4 -
      getVectorLength(edges.parallel, cell),
  },
];

export const getFullRegion = ({ width, height }) => ({
  kind: "full",
  x: width / 2,
  y: height / 2,
  width,
  height,
  angle: 0,
});

/** Flood-fills from `peak` across gaps of one cell, and sets the cluster's `scores` to 0. */
const extractCluster = (scores, peak, columnCount, vectors) => {
  const minScore = scores[peak] * CLUSTER_THRESHOLD;
  const isAligned = (cell) =>
    vectors.x[cell] * vectors.x[peak] + vectors.y[cell] * vectors.y[peak] > 0;
  const cluster = [];
  const addCell = (cell) => {
    if (scores[cell] > minScore && (cell === peak || isAligned(cell))) {
      scores[cell] = 0;
      cluster.push(cell);
    }
  };
  addCell(peak);
  for (const cell of cluster) {
    for (const offset of [-2, -1, 1, 2]) {
      addCell(cell + offset * columnCount);
      const column = (cell % columnCount) + offset;
      if (column >= 0 && column < columnCount) addCell(cell + offset);
    }
  }
  return cluster;
};

const getMeanAngle = (cluster, vectors) => {
  const sumComponent = (values) =>
    cluster.reduce((sum, cell) => sum + values[cell], 0);
  return Math.atan2(sumComponent(vectors.y), sumComponent(vectors.x));
};

/** Returns the bounding box of `cluster` rotated by `angle`, in cells. */
const getBoundingBox = (cluster, columnCount, angle) => {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  const projectOntoAxis = (axisX, axisY) => {
    const positions = Float32Array.from(
      cluster,
      (cell) =>
        ((cell % columnCount) + 0.5) * axisX +
        (Math.floor(cell / columnCount) + 0.5) * axisY,
    ).sort();
    return {
      centre: (positions[0] + positions.at(-1)) / 2,
      length: positions.at(-1) - positions[0] + 1,
    };
  };
  const mainAxis = projectOntoAxis(cosine, sine);
  const crossAxis = projectOntoAxis(-sine, cosine);
  return {
    angle,
    x: mainAxis.centre * cosine - crossAxis.centre * sine,
    y: mainAxis.centre * sine + crossAxis.centre * cosine,
    width: mainAxis.length,
    height: crossAxis.length,
  };
};

const toRegion = (kind, box, pixelsPerCell) => {
  const isLinear = kind === "linear";
  const width =
    MARGIN_FACTOR * (isLinear ? box.width : Math.max(box.width, box.height));
  const height = isLinear ? box.height : width;
  return {
    kind,
    angle: box.angle,
    x: box.x * pixelsPerCell,
    y: box.y * pixelsPerCell,
    width: width * pixelsPerCell,
    height: height * pixelsPerCell,
  };
};

const runDetector = (
  { kind, vectorName, angleMultiple, maxRegionCount, scoreCell },
  edges,
  pixelsPerCell,
) => {
  const vectors = edges[vectorName];
  const scores = edges.magnitudes.map((_, cell) => scoreCell(edges, cell));
  const minScore =
    scores.reduce((best, score) => Math.max(best, score), 0) * PEAK_THRESHOLD;
  const peaks = [...scores.keys()]
    .filter((cell) => scores[cell] > minScore)
    .sort((first, second) => scores[second] - scores[first]);

  const regions = [];
  let clusterCount = 0;
  for (const peak of peaks) {
    if (
      regions.length === maxRegionCount ||
      clusterCount === MAX_CLUSTERS_PER_KIND
    )
      break;
    if (scores[peak] === 0) continue;
    clusterCount++;
    const cluster = extractCluster(scores, peak, edges.columnCount, vectors);
    const box = getBoundingBox(
      cluster,
      edges.columnCount,
      getMeanAngle(cluster, vectors) / angleMultiple,
    );
    if (cluster.length >= MIN_CLUSTER_CELLS && box.width >= MIN_WIDTH_CELLS)
      regions.push(toRegion(kind, box, pixelsPerCell));
  }
  return regions;
};

/**
 * Returns the regions of `photo` that resemble a code, best score first within each kind.
 * The optional `applyFilter` runs before edge detection.
 */
export const findRegions = (photo, applyFilter) => {
  const downscale = Math.max(
    1,
    Math.max(photo.width, photo.height) / OVERVIEW_SIZE,
  );
  const overview = renderRegion(
    photo,
    getFullRegion(photo),
    Math.ceil(photo.width / downscale),
    Math.ceil(photo.height / downscale),
  );
  const edges = measureEdges(applyFilter ? applyFilter(overview) : overview);
  return DETECTORS.flatMap((detector) =>
    runDetector(detector, edges, CELL_SIZE * downscale),
  );
};
