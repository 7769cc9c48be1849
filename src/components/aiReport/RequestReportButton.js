import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { MODEL_VENDOR } from "../../constants/modelVendor.js";
import { useAction } from "../../hooks/useAction.js";
import { useBalance } from "../../hooks/useBalance.js";
import { useOnReconnect } from "../../hooks/useOnReconnect.js";
import { requestAiReport } from "../../services/runtime/aiReports.js";
import { requester } from "../../services/runtime/credits.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Callout } from "../Callout.js";
import { ConfirmModal } from "../ConfirmModal.js";
import { ProblemCallout } from "./ProblemCallout.js";

const WITHOUT_FUEL =
  "The report cannot say how much fuel you really used, so its amounts are estimates from speed and hills.";

const limitOf = (trip) => {
  if (trip.mode === "phone") {
    const message = `${WITHOUT_FUEL} It cannot cover warm-up or give car health hints.`;
    return { title: "This trip was recorded with the phone alone", message };
  }
  return trip.fuelUsedL === null && { title: "This trip has no fuel readings", message: WITHOUT_FUEL };
};

/** The button, its confirm sheet and the balance, under the `failure` of the last request. */
export const RequestReportButton = ({ trip, title, failure }) => {
  const navigation = useNavigation();
  const { balance, label } = useBalance();
  const [asking, setAsking] = useState(false);
  const chosen = useRef(null);
  const ask = useAction(async () => {
    await requester.check(trip);
    setAsking(true);
  });
  useOnReconnect(() => ask.error?.offline && ask.clearError());
  const choose = (screen) => {
    chosen.current = screen;
    setAsking(false);
  };
  // Only once the sheet has gone, since sending takes this button, and so the sheet, off the screen.
  const follow = () => {
    const screen = chosen.current;
    chosen.current = null;
    if (screen === "AiReport") requestAiReport(trip);
    if (screen) navigation.navigate(screen, { tripId: trip.id });
  };
  const limit = limitOf(trip);

  return (
    <>
      <ProblemCallout error={ask.error ?? failure} />
      <Button title={title} busy={ask.busy} disabled={balance === 0} onPress={ask.run} />
      {balance === 0 ? (
        <Button title="Buy credits" kind="secondary" onPress={() => navigation.navigate("Store")} />
      ) : null}
      <AppText variant="secondary" center>
        {label}
      </AppText>
      <ConfirmModal
        visible={asking}
        title="Get an AI Report?"
        message="Sends a summary without location, VIN or times. Uses 1 credit."
        confirmTitle="Send and use 1 credit"
        onConfirm={() => choose("AiReport")}
        onHidden={follow}
        onClose={() => setAsking(false)}
      >
        <AppText>
          The summary has readings for every second of the trip. It goes to our server, which passes the
          trip&apos;s figures to {MODEL_VENDOR}&apos;s language model to be worded.
        </AppText>
        {limit ? <Callout {...limit} /> : null}
        <Button title="See exactly what is sent" kind="secondary" onPress={() => choose("AiPayload")} />
      </ConfirmModal>
    </>
  );
};
