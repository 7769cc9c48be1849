/** Reanimated skips its animations by itself when the system asks for reduced motion. */
export const SPRING = { damping: 20, stiffness: 150, mass: 1 };
export const FADE_MS = 250;
export const NOTICE_MS = 4000;
export const DOUBLE_TAP_MS = 500;
