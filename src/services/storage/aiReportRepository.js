export const createAiReportRepository = () => ({});
