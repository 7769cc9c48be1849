import { useNavigation } from "@react-navigation/native";
import { useAiReport } from "../../hooks/useAiReport.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { InfoRow } from "../InfoRow.js";
import { Loaded } from "../StateView.js";
import { RequestReportButton } from "./RequestReportButton.js";

export const AiReportCard = ({ trip }) => {
  const navigation = useNavigation();
  const { stored, running, error } = useAiReport(trip.id);
  return (
    <Card>
      <InfoRow
        icon="creation"
        title="AI Report"
        detail="What added fuel, what was in your control, and the changes that would save most."
      />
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
