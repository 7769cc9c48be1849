import { AiReportCard } from "../components/aiReport/AiReportCard.js";
import { Page } from "../components/Page.js";
import { RenameButton } from "../components/report/RenameButton.js";
import { TripReport } from "../components/report/TripReport.js";
import { UnfinishedTrip } from "../components/report/UnfinishedTrip.js";
import { GoneState, Loaded } from "../components/StateView.js";
import { titleOf } from "../constants/tripTitles.js";
import { useTripReport } from "../hooks/useTripReport.js";

export const TripReportScreen = ({ navigation, route: { params } }) => {
  const { lastKnown, data: shown = lastKnown, ...stored } = useTripReport(params.tripId);
  const trip = shown?.trip;
  return (
    <Page
      key={params.tripId}
      back
      title={trip ? titleOf(trip) : "Trip Report"}
      action={trip && <RenameButton trip={trip} />}
    >
      <Loaded from={{ ...stored, data: shown }}>
        {(data) => {
          if (trip?.state === "complete") return <TripReport stored={data} />;
          if (trip)
            return (
              <>
                <UnfinishedTrip trip={trip} />
                <AiReportCard trip={trip} onlyIfWritten />
              </>
            );
          return (
            <GoneState
              title="This trip is no longer here"
              message="It was deleted, or was too short to keep."
              onBack={() => navigation.goBack()}
            />
          );
        }}
      </Loaded>
    </Page>
  );
};
