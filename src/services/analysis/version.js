/** Raise this whenever `analyseTrip` gives anything else for the same recording. Stored reports are then made again. */
export const ANALYSIS_VERSION = 2;
