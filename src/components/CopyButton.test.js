import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { CopyButton } from "./CopyButton.js";

const press = (name) => fireEventAsync.press(screen.getByRole("button", { name }));

test("says that it has copied, until the text is another", async () => {
  await renderAsync(<CopyButton title="Copy" text="first" />);
  await press("Copy");
  expect(await getStringAsync()).toBe("first");
  expect(screen.getByRole("button", { name: "Copied" })).toBeOnTheScreen();

  await screen.rerenderAsync(<CopyButton title="Copy" text="second" />);
  expect(screen.getByRole("button", { name: "Copy" })).toBeOnTheScreen();
});

test("does not claim a copy that the browser refused", async () => {
  const onCopied = jest.fn();
  setStringAsync.mockResolvedValueOnce(false);
  await renderAsync(<CopyButton title="Copy" text="first" onCopied={onCopied} />);
  await press("Copy");
  expect(screen.getByText("It was not copied")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Copy" })).toBeOnTheScreen();
  expect(onCopied).not.toHaveBeenCalled();
});
