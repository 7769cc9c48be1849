import { useCallback } from "react";
import { Button } from "../components/Button.js";
import { Callout } from "../components/Callout.js";
import { Card } from "../components/Card.js";
import { FigureHeroCard } from "../components/FigureHeroCard.js";
import { Page } from "../components/Page.js";
import { JourneysCard } from "../components/progress/JourneysCard.js";
import { PeriodCard } from "../components/progress/PeriodCard.js";
import { WeeksCard } from "../components/progress/WeeksCard.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { PumpRows } from "../components/vehicles/PumpRows.js";
import { useFormat } from "../hooks/useFormat.js";
import { useStored } from "../hooks/useStored.js";
import { useToday } from "../hooks/useToday.js";
import { CHARTED_WEEKS } from "../services/analysis/progress.js";
import { loadJourneys } from "../services/trips/loadJourney.js";
import { loadProgress } from "../services/trips/loadProgress.js";
import { courseInWords, latelyInWords, whatIsMissing } from "../services/wording/progress.js";

const Progress = ({ vehicle, progress, journeys }) => {
  const format = useFormat();
  const missing = whatIsMissing(progress);
  return (
    <>
      <FigureHeroCard
        name={vehicle.name}
        {...latelyInWords(progress, format)}
        sentence={courseInWords(progress.course, format)}
      />
      <JourneysCard journeys={journeys} />
      <PeriodCard span="week" progress={progress} />
      <PeriodCard span="month" progress={progress} />
      {missing ? <Callout message={missing} /> : null}
      {progress.lately ? <WeeksCard progress={progress} /> : null}
      <Card>
        <PumpRows vehicleId={vehicle.id} />
      </Card>
    </>
  );
};

export const ProgressScreen = ({ navigation, route }) => {
  const { vehicleId } = route.params;
  const today = useToday();
  const load = useCallback(
    async (storage) => ({
      progress: await loadProgress(storage, vehicleId, today),
      journeys: await loadJourneys(storage, vehicleId),
      vehicle: await storage.vehicles.get(vehicleId),
    }),
    [vehicleId, today],
  );
  return (
    <Page back title="Progress">
      <Loaded from={useStored(load)}>
        {(data) =>
          data.vehicle && data.progress?.weeks.length ? (
            <Progress {...data} />
          ) : (
            <>
              <JourneysCard journeys={data.journeys} />
              <EmptyState
                icon="chart-bar"
                title={`No trips in the last ${CHARTED_WEEKS} weeks`}
                message="Record a few, and this shows their distance, fuel and cost, week by week."
              >
                <Button
                  title="Go to Record"
                  icon="record-circle-outline"
                  onPress={() => navigation.popTo("Tabs", { screen: "Record" })}
                />
              </EmptyState>
            </>
          )
        }
      </Loaded>
    </Page>
  );
};
