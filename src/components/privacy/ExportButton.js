import { useRef, useState } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { exportEverything } from "../../services/runtime/transfer.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { SheetModal } from "../SheetModal.js";

/** Asks about routes, then exports. */
export const ExportButton = ({ title, kind }) => {
  const [asking, setAsking] = useState(false);
  const answer = useRef(null);
  const ask = () => {
    answer.current = null;
    setAsking(true);
  };
  const choose = (withRoutes) => {
    answer.current = { withRoutes };
    setAsking(false);
  };
  return (
    <>
      <Button title={title} icon="export-variant" kind={kind} onPress={ask} />
      <SheetModal
        visible={asking}
        title="Include your routes?"
        onClose={() => setAsking(false)}
        // iOS would not show its share sheet while this one is still up.
        onHidden={() => answer.current && exportEverything(answer.current)}
      >
        <AppText>
          The file has no password. With routes, anyone who gets it can see where you set off and parked.
        </AppText>
        <AppText>
          Without them it still tells when you drove, and what you named your trips and journeys. Once it is
          imported, its reports have no maps, and new trips cannot join its journeys.
        </AppText>
        <View style={{ gap: SPACE.small }}>
          <Button title="Without routes" icon="map-marker-off-outline" onPress={() => choose(false)} />
          <Button title="With routes" icon="map-marker-path" kind="secondary" onPress={() => choose(true)} />
          <Button title="Cancel" kind="plain" onPress={() => setAsking(false)} />
        </View>
      </SheetModal>
    </>
  );
};
