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

const Pairing = ({ vehicle, onLeave }) => {
  const [isSearching, setSearching] = useState(!vehicle.adapterId);
  const showResult = useCallback(() => setSearching(false), []);
  const pairing = usePairing(vehicle.id, showResult);
  const unpaired = () => {
    announce("Adapter unpaired");
    onLeave();
  };
  return (
    <>
      {adaptersAreSimulated ? (
        <Callout
          tone="warning"
          title="Simulated adapters"
          message="Their fuel figures are made up, and go into this vehicle's trips. Use a vehicle kept for trying things out."
        />
      ) : null}
      {isSearching ? (
        <AdapterSearch onChoose={pairing.begin} />
      ) : (
        <PairedAdapter
          vehicle={vehicle}
          isDiesel={pairing.found?.isDiesel}
          onSearch={() => setSearching(true)}
          onUnpaired={unpaired}
        />
      )}
      <ConnectModal pairing={pairing} />
    </>
  );
};

export const AdapterPairingScreen = ({ route, navigation }) => {
  const { vehicleId } = route.params;
  const stored = useStored(useCallback((storage) => storage.vehicles.get(vehicleId), [vehicleId]));
  return (
    <Page title="Adapter" back>
      <Loaded from={stored}>
        {(vehicle) => vehicle && <Pairing vehicle={vehicle} onLeave={navigation.goBack} />}
      </Loaded>
    </Page>
  );
};
