import { useCallback, useState } from "react";
import { Callout } from "../components/Callout.js";
import { Page } from "../components/Page.js";
import { AdapterSearch } from "../components/pairing/AdapterSearch.js";
import { ConnectModal } from "../components/pairing/ConnectModal.js";
import { PairedAdapter } from "../components/pairing/PairedAdapter.js";
import { usePairing } from "../components/pairing/usePairing.js";
import { Loaded } from "../components/StateView.js";
import { useStored } from "../hooks/useStored.js";
import { adaptersAreSimulated } from "../services/runtime/adapter.js";
import { announce } from "../stores/noticeStore.js";

export const AdapterPairingScreen = ({ route, navigation }) => {
  const { vehicleId } = route.params;
  const stored = useStored(useCallback((storage) => storage.vehicles.get(vehicleId), [vehicleId]));
  const [chosenView, setView] = useState(null);
  const [namedFuelType, setNamedFuelType] = useState(null);
  const showResult = useCallback((named) => {
    setNamedFuelType(named);
    setView("paired");
  }, []);
  const pairing = usePairing(vehicleId, showResult);
  // Settled once, so that unpairing does not start a search on the way out.
  if (!chosenView && stored.data) setView(stored.data.adapterId ? "paired" : "search");

  const leaveUnpaired = () => {
    announce("Adapter unpaired");
    navigation.goBack();
  };
  const content = (vehicle) =>
    chosenView === "paired" ? (
      <PairedAdapter
        vehicle={vehicle}
        namedFuelType={namedFuelType}
        onSearch={() => setView("search")}
        onUnpaired={leaveUnpaired}
      />
    ) : (
      <AdapterSearch onChoose={pairing.begin} />
    );

  return (
    <>
      {/* The key opens each view scrolled to its top. */}
      <Page key={chosenView} title="Adapter" back>
        {adaptersAreSimulated ? (
          <Callout
            tone="warning"
            title="Simulated adapters"
            message="Their fuel figures are made up, so trips with them go to the demo car and stay out of this vehicle's figures."
          />
        ) : null}
        <Loaded from={stored}>{(vehicle) => vehicle && content(vehicle)}</Loaded>
      </Page>
      <ConnectModal pairing={pairing} />
    </>
  );
};
