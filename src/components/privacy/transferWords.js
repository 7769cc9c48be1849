import { lossInWords } from "../../services/storage/transfer/losses.js";
import { paragraph } from "../../services/wording/amounts.js";
import { importSummary, mergeRemarks } from "../../services/wording/imports.js";
import { explainError } from "../../utils/errors.js";
import { countOf } from "../../utils/format.js";

const MAX_NAMED_TRIPS = 5;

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
  return paragraph(
    `Added ${counts.filter(Boolean).join(", ")} and ${countOf(vehicles, "vehicle")}.`,
    ...mergeRemarks(rest, "trip"),
    currencyInWords(rest),
  );
};

const ABOUT_TYPED_KEY = {
  true: "This phone now locks its backups with the same key.",
  false: "This phone locks its own backups with another key, so keep both.",
};

const importOutcome = ({ added, hasAdoptedKey, stopped, error }) => {
  if (!stopped && !error) {
    const aboutKey = ABOUT_TYPED_KEY[hasAdoptedKey];
    return (
      added && { tone: "good", title: "Import finished", message: paragraph(addedInWords(added), aboutKey) }
    );
  }
  const soFar = added ? addedInWords(added) : "Nothing was added.";
  const carryOn = (added || stopped) && "Import the same file again to finish.";
  return stopped
    ? { tone: "accentText", title: "Import stopped", message: paragraph(soFar, carryOn) }
    : {
        tone: "danger",
        title: "The import did not go through",
        message: paragraph(explainError(error), soFar, carryOn),
      };
};

const drivesOutcome = ({ added, stopped, error }, format) => {
  const soFar = importSummary(added ?? [], format);
  const carryOn = "Choose the same files again to finish.";
  if (stopped) return { tone: "accentText", title: "Import stopped", message: paragraph(soFar, carryOn) };
  if (error) {
    const message = paragraph(explainError(error), soFar, carryOn);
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

const BACKUP_WORDS = {
  done: "Backup saved and checked",
  notDone: "No backup was saved",
  afterDone: "If its folder is only on this phone, keep a copy elsewhere too.",
  afterNotDone: "Any earlier backup is unharmed.",
};
const EXPORT_WORDS = { done: "Export made", notDone: "Nothing was shared" };

const fileOutcome =
  ({ done, notDone, afterDone, afterNotDone }) =>
  ({ saved, stopped, error }, format) => {
    if (stopped) return { title: notDone, message: paragraph("You stopped it.", afterNotDone) };
    if (error)
      return { tone: "danger", title: notDone, message: paragraph(explainError(error), afterNotDone) };
    if (!saved) return null;
    const holds = `The ${saved.isLocked ? "locked" : "unlocked"} file holds ${countOf(saved.trips, "trip")}.`;
    if (saved.losses.length === 0) return { tone: "good", title: done, message: paragraph(holds, afterDone) };
    const unnamed = saved.losses.length - MAX_NAMED_TRIPS;
    const named = saved.losses.slice(0, MAX_NAMED_TRIPS).map((loss) => lossInWords(loss, format));
    return {
      tone: "warning",
      title: "Not everything could be read",
      message: [holds, ...named, ...(unnamed > 0 ? [`And ${unnamed} more.`] : [])].join("\n"),
    };
  };

const OUTCOMES = {
  import: importOutcome,
  drives: drivesOutcome,
  backup: fileOutcome(BACKUP_WORDS),
  export: fileOutcome(EXPORT_WORDS),
};

/** How a backup, export or import ended, as a `Callout`'s `{ tone, title, message }`, or nothing. */
export const outcomeOf = (transfer, format) => OUTCOMES[transfer.task]?.(transfer, format);
