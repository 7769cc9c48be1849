import { useNavigation } from "@react-navigation/native";
import { useAiReport } from "../../hooks/useAiReport.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { Loaded } from "../StateView.js";
import { RequestReportButton } from "./RequestReportButton.js";

/** With `onlyIfWritten`, for a trip that has no Trip Report to send, it offers just a report that was paid for. */
export const AiReportCard = ({ trip, onlyIfWritten }) => {
  const navigation = useNavigation();
  const { stored, running, error } = useAiReport(trip.id);
  if (onlyIfWritten && !stored.data?.report) return null;
  return (
    <Card>
      <Loaded from={stored}>
        {({ report }) =>
          report || running ? (
            <Button
              title={report ? "Open AI Report" : "See AI Report progress"}
              kind="secondary"
              onPress={() => navigation.navigate("AiReport", { tripId: trip.id })}
            />
          ) : (
            <RequestReportButton trip={trip} title="Get AI Report" failure={error} />
          )
        }
      </Loaded>
    </Card>
  );
};
