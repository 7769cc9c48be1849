import { useCallback, useState } from "react";
import { View } from "react-native";
import { PayloadSummary } from "../components/aiReport/PayloadSummary.js";
import { PayloadText } from "../components/aiReport/PayloadText.js";
import { Page } from "../components/Page.js";
import { SegmentedControl } from "../components/SegmentedControl.js";
import { Loaded } from "../components/StateView.js";
import { SPACE } from "../constants/theme.js";
import { useStored } from "../hooks/useStored.js";
import { loadPayload } from "../services/aiReport/payload.js";
import { yieldToScreen } from "../services/device/appState.js";

const VIEWS = [
  { value: "words", label: "In words" },
  { value: "full", label: "In full" },
];
// Where a scrolling page would put the control, so that it does not move.
const AROUND_CONTROL = { padding: SPACE.page, paddingTop: SPACE.small };

export const AiPayloadScreen = ({ route: { params } }) => {
  const stored = useStored(
    useCallback((storage) => loadPayload(storage, params.tripId, yieldToScreen), [params.tripId]),
  );
  const [view, setView] = useState("words");
  const inFull = view === "full";
  return (
    <Page title="What an AI Report sends" back scroll={!inFull}>
      <View style={inFull && AROUND_CONTROL}>
        <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      <Loaded from={stored}>
        {(payload) => (inFull ? <PayloadText payload={payload} /> : <PayloadSummary payload={payload} />)}
      </Loaded>
    </Page>
  );
};
