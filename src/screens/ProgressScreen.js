import { useCallback } from "react";
import { Button } from "../components/Button.js";
import { LatestChangeCard } from "../components/carChanges/LatestChangeCard.js";
import { Page } from "../components/Page.js";
import { JourneysCard } from "../components/progress/JourneysCard.js";
import { SavedCard } from "../components/progress/SavedCard.js";
import { SumCard } from "../components/progress/SumCard.js";
import { WeeksCard } from "../components/progress/WeeksCard.js";
import { SensorQuestion } from "../components/sensor/SensorQuestion.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { useCalendar } from "../hooks/useCalendar.js";
import { useStored } from "../hooks/useStored.js";
import { loadProgress } from "../services/trips/loadProgress.js";

export const ProgressScreen = ({ navigation, route }) => {
  const { vehicleId } = route.params;
  const calendar = useCalendar();
  const load = useCallback((storage) => loadProgress(storage, vehicleId, calendar), [vehicleId, calendar]);
  return (
    <Page back title="Progress">
      <Loaded from={useStored(load)}>
        {(progress) =>
          progress?.year || progress?.soFar.tripCount ? (
            <>
              <SensorQuestion car={progress.car} />
              <SumCard progress={progress} today={calendar.today} />
              <SavedCard vehicleId={vehicleId} />
              <LatestChangeCard vehicleId={vehicleId} />
              <JourneysCard journeys={progress.journeys} />
              {progress.weeks.length ? <WeeksCard progress={progress} /> : null}
            </>
          ) : (
            <EmptyState
              icon="chart-bar"
              title="No trips to add up"
              message="Record a few, and this shows what your own driving costs."
            >
              <Button
                title="Go to Record"
                icon="record-circle-outline"
                onPress={() => navigation.popTo("Tabs", { screen: "Record" })}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
};
