/**
 * @typedef {object} Finding One thing that a report says, as metric figures. Its other fields depend on its kind,
 * and nothing in it depends on the driver's units. `findingsOf` gives them ranked: by topic in the order below,
 * and within a topic by what matters most.
 * @property {string} kind Chooses the wording.
 * @property {Topic} topic Where it belongs.
 */

/**
 * @typedef {"answer" | "steps" | "nextStep" | "hint" | "stretch" | "total" | "cause" | "owner" | "change" | "aside" |
 * "score" | "engine" | "timeline" | "phases" | "hills" | "comparison" | "limit"} Topic
 * Every report has one "answer", one "total", a "score" and one finding for each chart.
 */

/**
 * @typedef {object} Amount Some fuel, as a finding may quote it.
 * @property {number | null} fuelL Null while the car is too little known for its estimated litres to be shown.
 * @property {number} share Of the trip's fuel.
 * @property {number | null} cost Null without a price, or without litres.
 * @property {boolean} estimated
 */

/**
 * @typedef {object} Step One bar on the way from the usual fuel, or from steady driving, to this trip's.
 * @property {string} cause A cause's kind, "pace", or "rest" for what the driving does not explain.
 * @property {"driver" | "road" | null} owner
 * @property {number} share Of the usual fuel, or of this trip's, in whole percents that add up. More is positive.
 */

/**
 * @typedef {object} Words What `wordFinding` makes of a finding.
 * @property {string} [title]
 * @property {string} [lead] Sentences that go before the text.
 * @property {string} text Whole sentences.
 * @property {string} [caveat]
 */

/** @typedef {Object<Topic, (Finding & Words)[]>} Story Every topic's findings with their words, in rank. */

export {};
