import { useCallback } from "react";
import { AppText } from "../components/AppText.js";
import { Button, IconButton } from "../components/Button.js";
import { FigureHeroCard } from "../components/FigureHeroCard.js";
import { FillUpPage } from "../components/fillUps/FillUpPage.js";
import { Page } from "../components/Page.js";
import { SensorAnswers } from "../components/sensor/SensorAnswers.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { useFormat } from "../hooks/useFormat.js";
import { useStored } from "../hooks/useStored.js";
import { pumpConsumption } from "../services/car/verdicts.js";
import { loadFillUps } from "../services/trips/loadFillUps.js";
import { correctionsInWords } from "../services/wording/pump.js";

const FillUps = ({ vehicle, car, ...page }) => {
  const format = useFormat();
  const lPer100 = pumpConsumption(car);
  const { unit, number } = format.consumption;
  return (
    <>
      <FigureHeroCard
        name={vehicle.name}
        figure={lPer100 && number(lPer100)}
        unit={`${unit} at the pump`}
        sentence={correctionsInWords(car, format)}
      >
        {car.largeCorrection ? <SensorAnswers large={car.largeCorrection} /> : null}
      </FigureHeroCard>
      {car.tanks.some(({ km }) => km) ? (
        <AppText variant="secondary">
          Each tank is in {unit}. The app’s figure is that of the recorded trips, before any correction.
        </AppText>
      ) : null}
      <FillUpPage {...page} vehicleId={vehicle.id} />
    </>
  );
};

export const FillUpsScreen = ({ navigation, route }) => {
  const { vehicleId } = route.params;
  const load = useCallback(
    async (storage) => ({
      ...(await loadFillUps(storage, vehicleId)),
      vehicle: await storage.vehicles.get(vehicleId),
    }),
    [vehicleId],
  );
  const stored = useStored(load);
  const add = () => navigation.navigate("FillUpForm", { vehicleId });
  const importList = () => navigation.navigate("ImportDrives", { fillUpsOf: vehicleId });
  const actions = (
    <>
      <IconButton icon="tray-arrow-down" label="Import fill-ups" onPress={importList} />
      <IconButton icon="plus" label="Add fill-up" onPress={add} />
    </>
  );
  return (
    <Page back title="Fill-ups" action={stored.data?.rows.length ? actions : null}>
      <Loaded from={stored}>
        {(data) =>
          data.rows.length && data.vehicle ? (
            <FillUps {...data} />
          ) : (
            <EmptyState
              icon="gas-station"
              title="No fill-ups yet"
              message="Enter what the pump says when you fill up. The app then holds its figures to the pump, and shows what each trip cost."
            >
              <Button title="Add fill-up" icon="plus" onPress={add} />
              <Button title="Import fill-ups" kind="plain" onPress={importList} />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
};
