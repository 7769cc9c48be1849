import { useCallback } from "react";
import { FillUpForm } from "../components/fillUps/FillUpForm.js";
import { Page } from "../components/Page.js";
import { Loaded } from "../components/StateView.js";
import { useStored } from "../hooks/useStored.js";

export const FillUpFormScreen = ({ route }) => {
  const { vehicleId, fillUpId } = route.params;
  const load = useCallback(
    async (storage) => ({
      vehicle: await storage.vehicles.get(vehicleId),
      fillUps: await storage.fillUps.ofVehicle(vehicleId),
    }),
    [vehicleId],
  );
  const stored = useStored(load);
  const name = stored.data?.vehicle?.name;
  return (
    <Page back title={fillUpId ? "Edit fill-up" : name ? `Fill up ${name}` : "Fill up"}>
      <Loaded from={stored}>{(data) => data.vehicle && <FillUpForm {...data} fillUpId={fillUpId} />}</Loaded>
    </Page>
  );
};
