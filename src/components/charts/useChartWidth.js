import { useState } from "react";

const WIDTH_BEFORE_LAYOUT = 320;

/** A hidden screen lays out at no width, so the last real one is kept. */
export const useChartWidth = () => {
  const [width, setWidth] = useState(WIDTH_BEFORE_LAYOUT);
  return { width, onLayout: ({ nativeEvent }) => setWidth(nativeEvent.layout.width || width) };
};
