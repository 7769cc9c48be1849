export const dot = (a, b) => a.reduce((total, value, i) => total + value * b[i], 0);

export const times = (matrix, vector) => matrix.map((row) => dot(row, vector));

/** Gauss-Jordan. The matrices here are positive definite, so no row needs swapping. */
export const invert = (matrix) => {
  const size = matrix.length;
  const rows = matrix.map((row, i) => [...row, ...row.map((_, j) => Number(i === j))]);
  for (let i = 0; i < size; i++) {
    const pivot = rows[i].map((value) => value / rows[i][i]);
    for (let r = 0; r < size; r++) {
      const factor = rows[r][i];
      rows[r] = r === i ? pivot : rows[r].map((value, j) => value - factor * pivot[j]);
    }
  }
  return rows.map((row) => row.slice(size));
};
