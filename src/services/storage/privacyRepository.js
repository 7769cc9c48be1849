export const createPrivacyRepository = () => ({});
