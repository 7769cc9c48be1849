import { expect } from "./fixtures.js";

const MOST_WORDS = 250;
/** A browser has no status bar and no home bar. These are an iPhone 14's, whose screen the viewport is. */
const SYSTEM_BARS = 47 + 34;

/** Every run of text with a letter or digit that is drawn, on screen or further down, in charts and buttons too. */
const wordsOn = (page) =>
  page.locator("body").evaluate((body) => {
    const walker = body.ownerDocument.createTreeWalker(body, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode())
      if (walker.currentNode.parentElement.checkVisibility()) texts.push(walker.currentNode.data);
    return texts.flatMap((text) => text.split(/\s+/)).filter((word) => /[\p{L}\p{N}]/u.test(word));
  });

const footOf = async (card) => {
  const { y, height } = await card.boundingBox();
  return y + height;
};

/** The open report has its answer and next step on the first screen, and few words. Gives those words. */
export const expectShortReport = async (page, name) => {
  for (const part of ["answer", "nextStep"]) {
    await expect(page.getByTestId(part), name).toBeInViewport({ ratio: 1 });
    expect(await footOf(page.getByTestId(part)), name).toBeLessThanOrEqual(
      page.viewportSize().height - SYSTEM_BARS,
    );
  }
  const words = await wordsOn(page);
  expect(words.length, `${name}: ${words.join(" ")}`).toBeLessThanOrEqual(MOST_WORDS);
  return words;
};
