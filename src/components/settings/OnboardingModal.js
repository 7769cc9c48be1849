export const OnboardingModal = () => null;
