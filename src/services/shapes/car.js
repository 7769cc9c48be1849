/**
 * @typedef {object} Car All that is known of one vehicle's fuel use. `learnCar` makes it.
 * @property {"petrol" | "diesel" | "hybrid"} family
 * @property {number[]} coefficients Litres for each of the model's terms, true to the pump.
 * @property {number[][]} covariance Of the coefficients.
 * @property {{ terms: number[], factor: number, spread: number }} [unmixed] For `scaleFit`, where only averages tell the
 * car's size. It takes out what may be the driver's mix of driving rather than the car.
 * @property {number} tripSpread How far one trip strays from the model, as a standard deviation of its logarithm.
 * @property {Object<string, number>} corrections The pump's factor by fuel source, and for `estimate`.
 * A source that no tank has corrected is absent.
 * @property {Object<string, number>} lessonFactors By the name of a source in its lessons, what brings that fuel to this
 * car: the correction, and the steps since its era.
 * @property {LargeCorrection | null} largeCorrection Until it is agreed, `corrections` is empty.
 * @property {Tank[]} tanks Those that were fitted, oldest first.
 * @property {(fillUp: import("./fillUp.js").FillUp) => import("./fillUp.js").FillUpRow} rowOf For any of its fill-ups.
 * @property {(atMs: number) => number | null} priceAt Of a litre, for a trip at that moment. Null at all or at none.
 * @property {object[]} recent Its latest trips, in brief and oldest first.
 * @property {Known} known
 * @property {(atMs: number) => Car} at The car as it was at that moment, one object for each era and fuel. `learnCar`
 * gives it as it is today.
 * @property {(atMs: number) => number} worthAt The litres of this car's fuel that a litre of that moment is worth.
 * @property {import("./carChange.js").CarChange[]} changes All that are marked, oldest first.
 * @property {(change: import("./carChange.js").CarChange) => ChangeEffect} effectOf For one of those. It costs a fit.
 * @property {ChangeEffect[]} effects That of each, worked out when it is read.
 * @property {{ sinceMs: number, share: number, count: number } | null} unmarkedRise What the latest `count` tanks burnt
 * beyond their driving, with no change marked for it. It begins an era as a change does.
 * @property {boolean} awaitsTrips Some of its trips' reports wait to be made again, and have taught it nothing yet.
 */

/**
 * @typedef {object} FuelSpell A run of a vehicle's trips on one fuel.
 * @property {string} fuelType
 * @property {number} firstMs When the first of them started.
 * @property {number} lastMs When the last did.
 */

/**
 * @typedef {object} LargeCorrection One of measured fuel that is so large that it needs the driver's word.
 * @property {number} factor
 * @property {string} vehicleId
 * @property {number | null} averageLPer100 The typed one.
 * @property {"pump" | "average"} by What speaks against the sensor: tanks, or the typed average alone.
 * @property {boolean} isAgreed
 * @property {boolean} isRefused The driver has said that the sensor is right.
 * @property {string | null} fillUpId The fill-up that keeps the word for it. With none, the vehicle does.
 */

/**
 * @typedef {object} ChangeEffect What a marked change did to the fuel for the same driving.
 * @property {import("./carChange.js").CarChange} change
 * @property {number | null} share 0.1 is a tenth more. Null while one side has neither measured fuel nor a tank.
 * @property {[number, number] | null} range Meant to hold it nine times in ten.
 * @property {"more" | "less" | "same" | "tooSoon" | "unclear" | "nothingBefore"} verdict "same": any effect is small.
 * "unclear": more driving will not settle it.
 * @property {import("./carChange.js").CarChange[]} together Others with no adapter trip and no tank between them and this
 * one. They share its figures.
 * @property {boolean} isTrafficOut False where a side rests on tanks whose driving was mostly not recorded.
 */

/**
 * @typedef {object} Known How well the car is known.
 * @property {"class" | "learning" | "known"} level At "class", estimated litres are not shown.
 * @property {number} tripCount Trips with measured fuel that taught it.
 * @property {number} measuredKm
 * @property {number} tankCount Tanks that correct it.
 * @property {number | null} averageLPer100 The typed average, while its figures rest on that.
 * @property {number} margin A typical estimate is within this share of the truth, nine times in ten.
 * @property {"average" | "moreTrips" | "fastRoads" | "town" | "fillUps" | "moreFillUps" | null} next
 * What would teach it most.
 */

/**
 * @typedef {object} Tank From one full fill-up to the next, partial ones included, or a long run of partial ones.
 * @property {string[]} fillUpIds Those whose fuel it holds. The last ends it.
 * @property {number} fromMs
 * @property {number} toMs
 * @property {number | null} km By the odometer.
 * @property {number} litres
 * @property {number | null} pumpLPer100
 * @property {number | null} appLPer100 Of its recorded trips, before any correction. Null with none.
 * @property {number | null} recordedShare Of `km`.
 * @property {boolean} isUsed It is among the tanks that were fitted, and is believed.
 * @property {"counts" | "tooShort" | "tooLittleRecorded" | "noOdometer" | "waiting" | "implausible" | "disputed" |
 * "disagrees"} verdict "waiting": its trips' reports are being made again. The last three suggest a missed or
 * mistyped fill-up. "implausible": it is far from the app's figure, and no other tank settles it. "disputed": it
 * stands, though others disagree. "disagrees": others stand against it.
 */

/**
 * @typedef {object} Logbook A vehicle's fill-ups, sorted into tanks that have yet to be judged.
 * @property {Map<string, "twice" | "odometer">} doubts By fill-up id: it repeats another and is left out, or its
 * reading is.
 * @property {Map<string, object>} tankOf By fill-up id, the tank of `cutTanks` that holds it.
 * @property {(atMs: number) => object[]} around The few tanks that can correct the car as it was up to a moment, oldest
 * first.
 * @property {object[]} latest The tanks in which a lasting rise is sought, oldest first.
 * @property {string[]} sources Of all the fuel that was measured in its tanks.
 * @property {import("./fillUp.js").FillUp[]} paid Those with a total.
 * @property {import("./fillUp.js").FillUp[]} agreed Those with an `agreedFactor`.
 * @property {string | null} lastId
 */

/**
 * @typedef {object} Driving Recorded trips, or parts of them, added up before any correction.
 * @property {number} km
 * @property {number} waitingKm Of further trips, whose reports wait to be made again.
 * @property {Object<string, number>} measuredL By fuel source.
 * @property {import("./analysis.js").Terms} terms Of what had no measured fuel.
 * @property {Object<number, number>} eraKm The distance of that, by era.
 * @property {Object<number, number>} eraL The measured fuel, by era.
 */

export {};
