/** As much of an analysis as storage looks at. */
export const madeAnalysis = ({ figures, ...parts } = {}) => ({
  startT: 0,
  figures: { mode: "adapter", distanceKm: 10, durationS: 3, drivingScore: 90, fuelShare: 1, ...figures },
  sums: { km: 10 },
  lessons: {},
  report: { kept: true },
  route: null,
  ...parts,
});
