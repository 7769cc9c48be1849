import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { ActivityIndicator } from "react-native";
import { ReportBody } from "../components/aiReport/ReportBody.js";
import { RequestReportButton } from "../components/aiReport/RequestReportButton.js";
import { Page } from "../components/Page.js";
import { EmptyState, Loaded, LoadingState } from "../components/StateView.js";
import { useAiReport } from "../hooks/useAiReport.js";
import { usePalette } from "../hooks/usePalette.js";
import { useTripReport } from "../hooks/useTripReport.js";
import { REQUEST_TIMEOUT_MS } from "../services/aiReport/reportClient.js";
import { watchAiReport } from "../services/runtime/aiReports.js";

export const AiReportScreen = ({ route }) => {
  const { tripId } = route.params;
  const { stored, running, arrived, error } = useAiReport(tripId);
  const loaded = useTripReport(tripId);
  useFocusEffect(useCallback(() => watchAiReport(tripId), [tripId]));
  const palette = usePalette();

  const draw = (report, tripReport) => {
    if (!tripReport) return <EmptyState icon="delete-outline" title="This trip was deleted" />;
    if (report) return <ReportBody report={report} tripReport={tripReport} />;
    if (running) {
      return (
        <EmptyState
          icon="creation"
          title="Writing your report"
          message={`This can take up to ${REQUEST_TIMEOUT_MS / 1000} seconds. You can use the rest of the app meanwhile.`}
        >
          <ActivityIndicator aria-label="Writing your report" size="large" color={palette.accent} />
        </EmptyState>
      );
    }
    // A report that has arrived is about to be read from storage.
    return arrived ? (
      <LoadingState />
    ) : (
      <RequestReportButton trip={tripReport.trip} title="Try again" failure={error} />
    );
  };

  return (
    <Page title="AI Report" back>
      <Loaded from={stored}>
        {({ report }) => <Loaded from={loaded}>{(tripReport) => draw(report, tripReport)}</Loaded>}
      </Loaded>
    </Page>
  );
};
