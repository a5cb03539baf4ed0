export const CELL_SIZE = 8;
// A step below 12 grey levels is noise. 16 is the sum of the Scharr kernel's weights.
const MIN_SQUARED_MAGNITUDE = (12 * 16) ** 2;

/** Sums each cell with its eight neighbours, so that a wide bar leaves no empty cell. */
const sumNeighbours = (cells, columnCount) => {
  const sums = new Float32Array(cells.length);
  for (let cell = 0; cell < cells.length; cell++) {
    const column = cell % columnCount;
    for (
      let index = cell - columnCount;
      index <= cell + columnCount;
      index += columnCount
    ) {
      if (index < 0 || index >= cells.length) continue;
      sums[cell] += cells[index];
      if (column > 0) sums[cell] += cells[index - 1];
      if (column < columnCount - 1) sums[cell] += cells[index + 1];
    }
  }
  return sums;
};

/**
 * Sums the gradients of a greyscale image per cell. `parallel` holds them as vectors at
 * twice their angle, where parallel edges add up. `orthogonal` holds them at four times
 * their angle, where perpendicular edges add up too.
 */
export const measureEdges = ({ width, height, pixels }) => {
  const columnCount = Math.ceil(width / CELL_SIZE);
  const cellCount = columnCount * Math.ceil(height / CELL_SIZE);
  const [magnitudes, parallelX, parallelY, orthogonalX, orthogonalY] =
    Array.from({ length: 5 }, () => new Float32Array(cellCount));

  // Samples every other pixel, in a checkerboard pattern.
  for (let y = 1; y < height - 1; y++) {
    const firstCell = Math.floor(y / CELL_SIZE) * columnCount;
    for (let x = 1 + (y % 2); x < width - 1; x += 2) {
      const index = y * width + x;
      // The Scharr kernel keeps the angle accurate even for bars two pixels wide.
      const diagonal = pixels[index + width + 1] - pixels[index - width - 1];
      const antiDiagonal =
        pixels[index - width + 1] - pixels[index + width - 1];
      const gradientX =
        10 * (pixels[index + 1] - pixels[index - 1]) +
        3 * (diagonal + antiDiagonal);
      const gradientY =
        10 * (pixels[index + width] - pixels[index - width]) +
        3 * (diagonal - antiDiagonal);
      const squaredMagnitude = gradientX * gradientX + gradientY * gradientY;
      if (squaredMagnitude < MIN_SQUARED_MAGNITUDE) continue;

      const cell = firstCell + Math.floor(x / CELL_SIZE);
      const magnitude = Math.sqrt(squaredMagnitude);
      const cosine =
        (gradientX * gradientX - gradientY * gradientY) / squaredMagnitude;
      const sine = (2 * gradientX * gradientY) / squaredMagnitude;
      magnitudes[cell] += magnitude;
      parallelX[cell] += magnitude * cosine;
      parallelY[cell] += magnitude * sine;
      orthogonalX[cell] += magnitude * (cosine * cosine - sine * sine);
      orthogonalY[cell] += magnitude * 2 * cosine * sine;
    }
  }
  const smoothCells = (cells) => sumNeighbours(cells, columnCount);
  return {
    columnCount,
    magnitudes: smoothCells(magnitudes),
    parallel: { x: smoothCells(parallelX), y: smoothCells(parallelY) },
    orthogonal: { x: smoothCells(orthogonalX), y: smoothCells(orthogonalY) },
  };
};
