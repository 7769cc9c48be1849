export const dot = (a, b) => {
  let total = 0;
  for (let i = 0, { length } = a; i < length; i++) total += a[i] * b[i];
  return total;
};

/** Adds `factor` times `vector` to `total`, in place. */
export const addTo = (total, vector, factor = 1) => {
  for (let i = 0, { length } = vector; i < length; i++) total[i] += factor * vector[i];
  return total;
};

export const scaled = (vector, factor) => vector.map((value) => value * factor);

export const times = (matrix, vector) => matrix.map((row) => dot(row, vector));

/**
 * Gauss-Jordan, in which the inverse takes each column's place as it is cleared. The matrices here are positive
 * definite, so no row needs swapping.
 */
export const solve = (matrix) => {
  const inverse = matrix.map((row) => row.slice());
  let logDeterminant = 0;
  for (let i = 0; i < inverse.length; i++) {
    const pivot = inverse[i][i];
    logDeterminant += Math.log(pivot);
    inverse[i][i] = 1;
    inverse[i] = scaled(inverse[i], 1 / pivot);
    for (const row of inverse) {
      const factor = row[i];
      if (row === inverse[i] || !factor) continue;
      row[i] = 0;
      addTo(row, inverse[i], -factor);
    }
  }
  return { inverse, logDeterminant };
};

export const invert = (matrix) => solve(matrix).inverse;

/** vᵀ·M·v: the variance of `vector` times something whose covariance is `matrix`. */
export const quadratic = (matrix, vector) => dot(vector, times(matrix, vector));

/** Adds `weight` × v·vᵀ to a symmetric matrix, of which `triangle` holds the lower half, row by row. */
export const addSquare = (triangle, vector, weight) => {
  for (let i = 0, at = 0, { length } = vector; i < length; at += ++i) {
    const factor = weight * vector[i];
    if (factor) for (let j = 0; j <= i; j++) triangle[at + j] += factor * vector[j];
  }
  return triangle;
};

export const emptyTriangle = (size) => Array((size * (size + 1)) / 2).fill(0);

/** A symmetric matrix from `valueAt(i, j)`, which is asked for the lower half, row by row. */
export const symmetric = (size, valueAt) => {
  const matrix = [];
  for (let i = 0; i < size; i++) {
    const row = (matrix[i] = Array(size));
    for (let j = 0; j <= i; j++) row[j] = matrix[j][i] = valueAt(i, j);
  }
  return matrix;
};

export const fromTriangle = (triangle, size) => symmetric(size, (i, j) => triangle[(i * (i + 1)) / 2 + j]);
