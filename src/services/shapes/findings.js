/**
 * @typedef {object} Finding One thing that a report says, as metric figures that do not depend on the driver's units.
 * `findingsOf` gives them ranked: by topic in the order below, and within a topic by what matters most. Its `kind`
 * chooses the wording, and says which other fields it has. "Amount" stands for the fields of an `Amount`.
 *
 * | Topic      | Kind            | Fields                                                                             |
 * | ---------- | --------------- | ---------------------------------------------------------------------------------- |
 * | answer     | all             | hasAdvice: a change is advised                                                     |
 * |            | againstUsual    | Verdict; main, reasons: Step[]; offset: Step; driver: OwnDriving; isHybrid;        |
 * |            |                 | where the trend is "same", isNear, and extraKm where the ends explain it           |
 * |            | farMore         | by; leading: Bar                                                                   |
 * |            | leadingCause    | leading: Bar; larger: a Bar that outweighs it; driver: the "owner"; isHybrid;      |
 * |            |                 | isComparable: it is long enough to have a usual one day                            |
 * |            | descent         | The same, and dropM                                                                |
 * |            | spentDescent    | The same, where the hills saved nothing in all. It may have no leading Bar         |
 * |            | littleAdded     | The same, with no leading Bar                                                      |
 * |            | partlyMeasured  | knownShare, hasReadings, wholeTripL                                                |
 * |            | mostlyMissing   | recordedS, durationS, recordedWay                                                  |
 * |            | hardlyAnyFuel   | electricShare                                                                      |
 * | steps      | stepsFromUsual  | Verdict; source; levels: { quantity: "fuel" or "consumption", usual, own }; steps  |
 * |            | stepsFromSteady | source; to: Amount; steps: Bar[]                                                   |
 * | nextStep   | nextStep        | Those of the first "change", and its "stretch" if it has one                       |
 * |            | nothingToChange | driver: the "owner"; isBlamed, isPraised and metTraffic, by the answer             |
 * | hint       | lastingRest     | Those of a `LastingRest`; vehicleId                                                |
 * | stretch    | stretch         | Amount; those of a `CandidateStretch`; cause; number, from 1; tripS; knowsEngine   |
 * | total      | fuelTotal       | fuelL and lPer100, of the measuredShare if that is not null; estimated;            |
 * |            |                 | wholeTripL, where it differs; cost, of the whole trip; isCostEstimated             |
 * | cause      | cause           | Amount; cause; owner; measure; knowsEngine                                         |
 * | owner      | owner           | Amount; owner; causes: their kinds                                                 |
 * | change     | change          | Amount; those of a `Change`, with its kind as change; knowsEngine. The change      |
 * |            |                 | "usualWay", of the cause "way", has usualDurationS.                                |
 * | aside      | battery         | share, of the distance                                                             |
 * |            | ceiling         | fuelL                                                                              |
 * | score      | score           | score, deductions, harshCount, idleS, knowsEngine, styleCostL                      |
 * |            | styleCost       | fuelL                                                                              |
 * | engine     | signal          | signal, value                                                                      |
 * |            | warmUp          | coldStart, warmupS, startC                                                         |
 * | timeline   | timeline        | timeline; topKmh; movingKmh; peakLh                                                |
 * | phases     | phases          | basis: "fuel" or "time"; total; isWhole; slices; gainingLPer100; BestAndDriven     |
 * | hills      | hills           | shape, ending, climbM, endM, riseM                                                 |
 * | comparison | comparison      | whyNot; or those of a `Recent`, and unlikeCount: bars not in the usual             |
 * | limit      | all             | weight: "question", "warning", "caption" or "footnote"                             |
 * |            | gaps            | gapS, km, atStart, atEnd                                                           |
 * |            | interrupted     | km, which is not counted                                                           |
 * |            | carried         | km, seconds                                                                        |
 * |            | coverage        | mixed, measuredShare                                                               |
 * |            | rejected        | source, why, partly, usedInstead                                                   |
 * |            | noFuel          | why, rangeL                                                                        |
 * |            | blend           | share, of ethanol                                                                  |
 * |            | corrected       | by, share, estimated                                                               |
 * |            | fromAverage     | averageLPer100                                                                     |
 * |            | sensorInDoubt   | Those of a `LargeCorrection`                                                       |
 * |            | the others      | cutShort, looksDiesel, fromPressure, fromOtherApp and settling have none           |
 *
 * The AI Report adds four with no topic of their own: "scored" (a "score"), "recentAverage" (metric, average,
 * tripCount), "engineChecks" (the report's) and "causesUnknown".
 * @property {string} kind
 * @property {Topic} topic Where it belongs.
 */

/**
 * @typedef {"answer" | "steps" | "nextStep" | "hint" | "stretch" | "total" | "cause" | "owner" | "change" | "aside" |
 * "score" | "engine" | "timeline" | "phases" | "hills" | "comparison" | "limit"} Topic
 * Every report has one "answer", one "total", a "score" and one finding for each chart.
 */

/**
 * @typedef {Amount & Pick<import("./explanation.js").UsualInBrief, "by" | "trend"> & { tripCount: number }} Verdict
 * The amount is the difference, with litres only on a journey. Its `share` is of the usual fuel, and null where the
 * trip took several times that.
 */

/**
 * @typedef {object} OwnDriving The driver's steps together, with the `Amount` that they come to, as in a `Verdict`.
 * @property {"better" | "worse" | "ordinary" | "same" | null} verdict "ordinary": they moved a little, within the
 * driver's scatter. Null: they moved much, but the driver's trips are too few or too unlike to judge by.
 * @property {number} share
 * @property {string[]} causes Those that went beyond it.
 */

/**
 * @typedef {object} Amount Some fuel, as a finding may quote it.
 * @property {number | null} fuelL Null while the car is too little known for its estimated litres to be shown.
 * @property {number} share Of the trip's fuel.
 * @property {number | null} cost Null without a price, or without litres.
 * @property {boolean} estimated
 */

/**
 * @typedef {object} Step One bar on the way from the usual fuel to this trip's.
 * @property {string} cause A cause's kind, "pace", or "rest" for what the driving does not explain. On a journey also
 * "way" for another one, or "ends" for where a recording of the usual one began and ended. The rest is
 * "changedCar" where a marked change accounts for it.
 * @property {import("./carChange.js").CarChange} [carChange] That change.
 * @property {"driver" | "road" | null} owner
 * @property {number} share Of the usual fuel, in whole percents that add up. More is positive.
 * @property {{ name: string, value: number, usual: number } | null} evidence The measure that shows the difference.
 */

/** @typedef {Amount & Pick<Step, "cause" | "owner">} Bar One on the way from steady driving: a "cause", or the rest. */

/**
 * @typedef {object} Words What `wordFinding` makes of a finding.
 * @property {string} [title]
 * @property {string} text Whole sentences.
 * @property {string} [detail] More of them, which wait behind a tap.
 * @property {string} [caveat]
 * @property {string} [brief] What the warm-up's card shows before a tap.
 * @property {string} [figure] A stretch's amount, for its button.
 * @property {object} [chart] The labelled bars of the "steps".
 */

/** @typedef {Object<Topic, (Finding & Words)[]>} Story Every topic's findings with their words, in rank. */

/**
 * @typedef {object} BestAndDriven A trip's best steady speed beside what it did on the road. Each is null if unknown.
 * @property {number | null} bestLPer100
 * @property {number | null} cruisingLPer100
 * @property {number | null} tripLPer100
 * @property {boolean} isHybrid
 */

export {};
