/** Raise this when the code behind `analyseTrip` has changed since a release. Stored reports are then made again. */
export const ANALYSIS_VERSION = 4;
