/**
 * @typedef {object} Trip A stored trip. It also has the `Figures` of its last analysis, null before the first.
 * @property {string} id
 * @property {number} key Its row in this database, which orders trips that start together.
 * @property {string} vehicleId
 * @property {string} vehicleName
 * @property {string} fuelType With the next two, its own copy of the vehicle's details.
 * @property {string} massClass
 * @property {number | null} displacementL
 * @property {boolean} fuelInDoubt The car named another fuel than its vehicle's, and `fuelType` is the car's word. It
 *   may be another car, so the trip teaches the vehicle nothing and is compared with no other until the driver answers.
 * @property {string} title
 * @property {"recording" | "processing" | "complete" | "failed"} state One that was found too short is "recording"
 *   again, with its `endT`, for as long as it may reopen.
 * @property {string | null} journeyId Null if it had no route to be matched by, its fuel is in doubt, or the driver took
 *   it out.
 * @property {string | null} wayId The same for trips that took one road on that journey.
 * @property {string | null} journeyName
 * @property {boolean} journeyRepeats Its journey has other trips.
 * @property {boolean} leftJourney The driver took it out of the journey that it was matched with.
 * @property {boolean} demo
 * @property {boolean} imported It came from another app's file.
 * @property {boolean} damaged Some of it was lost to damage in the database's file.
 * @property {boolean} hasRoute Its positions are stored.
 * @property {number} originMs The time of the recording's second 0.
 * @property {number | null} utcOffsetMin East of UTC, where it was driven. Null from release 1.0.0, and for a made-up date.
 * @property {number | null} endT The second at which the recording ended. Null means with its last sample.
 * @property {"stop" | "parked" | "interrupted" | null} endedBy
 * @property {number} startedAt With `endedAt`, the trip as the analysis trimmed it.
 * @property {number | null} endedAt
 * @property {import("./analysis.js").TripSums | null} sums Null while its report waits to be made again.
 * @property {boolean} cannotRemake Its recording is damaged, or today's analysis finds no trip in it.
 * @property {number} revision Counts the changes to what its analysis rests on.
 */

/**
 * @typedef {object} LoadedReport All that a Trip Report shows.
 * @property {Trip} trip
 * @property {import("./report.js").Report | null} report Null unless the trip is complete and its report current.
 * @property {import("./report.js").Route | null} route As last drawn, also where there is no report.
 * @property {import("./report.js").PhaseTotal[]} [phases]
 * @property {import("./report.js").EngineSignal[]} [signals]
 * @property {import("./car.js").Car} [car] For a trip whose fuel is in doubt, only what its class tells.
 * @property {import("./explanation.js").Explanation} [explanation]
 */

export {};
