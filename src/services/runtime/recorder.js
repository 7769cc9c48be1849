export const resumeRecording = async () => {};
