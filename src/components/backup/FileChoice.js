import { useRef, useState } from "react";
import { AppText } from "../AppText.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { SegmentedControl } from "../SegmentedControl.js";
import { KeyGate } from "./KeyGate.js";

const CHOICES = [
  {
    value: "locked",
    file: { withRoutes: true, isLocked: true },
    label: "Locked",
    meaning: "The file holds your routes too, and only your key opens it.",
  },
  {
    value: "routeless",
    file: { withRoutes: false, isLocked: false },
    label: "No routes",
    meaning:
      "The file is not locked. It still tells when you drove, and what you named your trips and journeys. Once it is imported, its reports have no maps, and new trips cannot join its journeys.",
  },
  {
    value: "plain",
    file: { withRoutes: true, isLocked: false },
    label: "Unlocked",
    meaning: "Anyone who gets the file can see where and when you drove, and where you set off and parked.",
    tone: "warning",
  },
];
const DEFAULT = CHOICES[0].value;

/** `children(ask)`, where `ask()` opens a sheet that asks which file to make, and hands the answer to `write`. */
export const FileChoice = ({ write, children, ...words }) => {
  const [isAsking, setIsAsking] = useState(false);
  const [chosen, setChosen] = useState(DEFAULT);
  const agreed = useRef(false);
  const { file, meaning, tone } = CHOICES.find(({ value }) => value === chosen);
  const ask = () => {
    agreed.current = false;
    setChosen(DEFAULT);
    setIsAsking(true);
  };
  const make = (withKey) => (file.isLocked ? withKey(() => write(file)) : write(file));
  return (
    <KeyGate>
      {(withKey) => (
        <>
          {children(ask)}
          <ConfirmModal
            visible={isAsking}
            {...words}
            onConfirm={() => (agreed.current = true)}
            onClose={() => setIsAsking(false)}
            onHidden={() => agreed.current && make(withKey)}
          >
            <SegmentedControl label="Kind of file" options={CHOICES} value={chosen} onChange={setChosen} />
            <AppText variant="secondary" tone={tone} aria-live="polite">
              {meaning}
            </AppText>
          </ConfirmModal>
        </>
      )}
    </KeyGate>
  );
};
