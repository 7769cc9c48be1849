// What a driver does on the Backup screen and its sheets.
import { screen, waitFor, within } from "@testing-library/react-native";
import { fakeFiles } from "./fakeFiles.js";
import { openTab, press, type } from "./renderApp.js";

export const openBackup = async () => {
  await openTab("Settings");
  await press("Backup and import");
};

export const findShownKey = async () =>
  within(await screen.findByTestId("key"))
    .getAllByText(/./)
    .map(({ props }) => props.children)
    .join("");

/** Takes down the key that is shown, and enters it. */
export const keepKey = async () => {
  const key = await findShownKey();
  await press("I have kept it");
  await type("Backup key", key);
  await press("Confirm the key");
  return key;
};

/** Long work folds them, but work that ends before the screen is drawn again leaves them open. */
export const openMoreOptions = async () => {
  const { props } = await screen.findByRole("button", { name: "More options" });
  if (!props.accessibilityState.expanded) await press("More options");
};

/** Opens the sheet of Share a file, and picks `kind` there. */
export const askToShare = async (kind) => {
  await openMoreOptions();
  await press("Share a file");
  if (kind) await press(kind, "radio");
};

/** Shares a file that needs no key, and gives its text. */
export const shareAs = async (kind) => {
  await askToShare(kind);
  await press("Share");
  await screen.findByText("Export made");
  return fakeFiles.shared.at(-1).text;
};

export const importBackup = async (content) => {
  fakeFiles.nextPick = content;
  await press("Import a backup");
};

export const waitUntilGone = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
