export const createRecordingRepository = () => ({});
