import { lossInWords } from "../../services/storage/transfer/losses.js";
import { importSummary, mergeRemarks } from "../../services/wording/imports.js";
import { explainError } from "../../utils/errors.js";
import { countOf } from "../../utils/format.js";

const MAX_NAMED_TRIPS = 5;

const sentences = (...each) => each.filter(Boolean).join(" ");

const currencyInWords = ({ currency, hasTakenCurrency, pricesLeftOut }) => {
  if (hasTakenCurrency) return `Your currency is now ${currency}, as in the export.`;
  return (
    pricesLeftOut &&
    `${countOf(pricesLeftOut, "price was", "prices were")} left out, since the export is in ${currency} and this phone ` +
      `is not. If both are the same money, choose ${currency} in Settings and import it again.`
  );
};

const addedInWords = ({ trips, vehicles, fillUps, carChanges, ...rest }) => {
  const counts = [
    countOf(trips, "trip"),
    fillUps && countOf(fillUps, "fill-up"),
    carChanges && countOf(carChanges, "marked change"),
  ];
  return sentences(
    `Added ${counts.filter(Boolean).join(", ")} and ${countOf(vehicles, "vehicle")}.`,
    ...mergeRemarks(rest, "trip"),
    currencyInWords(rest),
  );
};

const importOutcome = ({ added, stopped, error }) => {
  if (!stopped && !error)
    return added && { tone: "good", title: "Import finished", message: addedInWords(added) };
  const soFar = added ? addedInWords(added) : "Nothing was added.";
  const carryOn = (added || stopped) && "Import the same file again to finish.";
  return stopped
    ? { tone: "accentText", title: "Import stopped", message: sentences(soFar, carryOn) }
    : {
        tone: "danger",
        title: "The import did not go through",
        message: sentences(explainError(error), soFar, carryOn),
      };
};

const drivesOutcome = ({ added, stopped, error }, format) => {
  const soFar = importSummary(added ?? [], format);
  const carryOn = "Choose the same files again to finish.";
  if (stopped) return { tone: "accentText", title: "Import stopped", message: sentences(soFar, carryOn) };
  if (error) {
    const message = sentences(explainError(error), soFar, carryOn);
    return { tone: "danger", title: "The import did not go through", message };
  }
  return (
    added && {
      tone: added.some(({ problem }) => problem) ? "warning" : "good",
      title: "Import finished",
      message: soFar,
    }
  );
};

const exportOutcome = ({ saved, error }, format) => {
  if (error) return { tone: "danger", title: "Nothing was exported", message: explainError(error) };
  if (!saved) return null;
  const holds = `The file holds ${countOf(saved.trips, "trip")}.`;
  if (saved.losses.length === 0) return { tone: "good", title: "Export made", message: holds };
  const unnamed = saved.losses.length - MAX_NAMED_TRIPS;
  const named = saved.losses.slice(0, MAX_NAMED_TRIPS).map((loss) => lossInWords(loss, format));
  return {
    tone: "warning",
    title: "Not everything could be read",
    message: [holds, ...named, ...(unnamed > 0 ? [`And ${unnamed} more.`] : [])].join("\n"),
  };
};

const OUTCOMES = { import: importOutcome, drives: drivesOutcome, export: exportOutcome };

/** How an export or import ended, as a `Callout`'s `{ tone, title, message }`, or nothing. */
export const outcomeOf = (transfer, format) => OUTCOMES[transfer.task]?.(transfer, format);
