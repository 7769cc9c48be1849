import { useMemo } from "react";
import { LESSONS } from "../../services/wording/causes.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { RouteChart } from "../charts/RouteChart.js";
import { letterOf } from "../charts/StretchBand.js";
import { TimelineChart } from "../charts/TimelineChart.js";
import { SheetModal } from "../SheetModal.js";
import { Sentence } from "./Sentence.js";

/** What happened on one stretch and what it cost, with where it was, or when on a trip that has no route. */
export const StretchModal = ({ visible, stretch, timeline, durationS, route, onClose }) => {
  const alone = useMemo(() => [stretch], [stretch]);
  const bareRoute = useMemo(() => route && { ...route, pins: [] }, [route]);
  return (
    <SheetModal visible={visible} title={`${letterOf(stretch)} · ${stretch.title}`} onClose={onClose}>
      <Sentence text={stretch.text} />
      {bareRoute ? (
        <RouteChart route={bareRoute} stretches={alone} summary="Where this stretch lies on the route." />
      ) : (
        <TimelineChart timeline={{ ...timeline, fuelRateLh: null }} durationS={durationS} stretches={alone} />
      )}
      <AppText variant="secondary">{LESSONS[stretch.cause]}</AppText>
      <Button title="Close" kind="secondary" onPress={onClose} />
    </SheetModal>
  );
};
