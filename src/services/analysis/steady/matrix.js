export const dot = (a, b) => a.reduce((total, value, i) => total + value * b[i], 0);

export const times = (matrix, vector) => matrix.map((row) => dot(row, vector));

/** Gauss-Jordan. The matrices here are positive definite, so no row needs swapping. */
export const solve = (matrix) => {
  const size = matrix.length;
  const rows = matrix.map((row, i) => [...row, ...row.map((_, j) => Number(i === j))]);
  let logDeterminant = 0;
  for (let i = 0; i < size; i++) {
    logDeterminant += Math.log(rows[i][i]);
    const pivot = rows[i].map((value) => value / rows[i][i]);
    for (let r = 0; r < size; r++) {
      const factor = rows[r][i];
      rows[r] = r === i ? pivot : rows[r].map((value, j) => value - factor * pivot[j]);
    }
  }
  return { inverse: rows.map((row) => row.slice(size)), logDeterminant };
};

export const invert = (matrix) => solve(matrix).inverse;
