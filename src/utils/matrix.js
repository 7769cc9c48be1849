export const dot = (a, b) => {
  let total = 0;
  for (let i = 0; i < a.length; i++) total += a[i] * b[i];
  return total;
};

/** Adds `factor` times `vector` to `total`, in place. */
export const addTo = (total, vector, factor = 1) => {
  for (let i = 0; i < vector.length; i++) total[i] += factor * vector[i];
  return total;
};

export const scaled = (vector, factor) => vector.map((value) => value * factor);

export const times = (matrix, vector) => matrix.map((row) => dot(row, vector));

/** Gauss-Jordan. The matrices here are positive definite, so no row needs swapping. */
export const solve = (matrix) => {
  const size = matrix.length;
  const rows = matrix.map((row, i) => [...row, ...row.map((_, j) => Number(i === j))]);
  let logDeterminant = 0;
  for (let i = 0; i < size; i++) {
    logDeterminant += Math.log(rows[i][i]);
    rows[i] = scaled(rows[i], 1 / rows[i][i]);
    for (let r = 0; r < size; r++) if (r !== i) addTo(rows[r], rows[i], -rows[r][i]);
  }
  return { inverse: rows.map((row) => row.slice(size)), logDeterminant };
};

export const invert = (matrix) => solve(matrix).inverse;

/** vᵀ·M·v: the variance of `vector` times something whose covariance is `matrix`. */
export const quadratic = (matrix, vector) => dot(vector, times(matrix, vector));

/** Adds `weight` × v·vᵀ to a symmetric matrix, of which `triangle` holds the lower half, row by row. */
export const addSquare = (triangle, vector, weight) => {
  for (let i = 0, at = 0; i < vector.length; at += ++i) {
    const factor = weight * vector[i];
    if (factor) for (let j = 0; j <= i; j++) triangle[at + j] += factor * vector[j];
  }
  return triangle;
};

export const emptyTriangle = (size) => Array((size * (size + 1)) / 2).fill(0);

export const fromTriangle = (triangle, size) =>
  Array.from({ length: size }, (_, i) =>
    Array.from({ length: size }, (_, j) => triangle[i > j ? (i * (i + 1)) / 2 + j : (j * (j + 1)) / 2 + i]),
  );
