import { MODEL_VENDOR } from "../../constants/modelVendor.js";
import { useFormat } from "../../hooks/useFormat.js";
import { describePayload } from "../../services/aiReport/describePayload.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";

export const PayloadSummary = ({ payload }) => (
  <>
    <Card title="What it holds">
      {describePayload(payload, useFormat()).map((sentence) => (
        <AppText key={sentence}>{sentence}</AppText>
      ))}
    </Card>
    <Card title="What it leaves out">
      <AppText>
        Your location and route, dates and clock times, the VIN, fault codes, fill-ups and prices, and the
        names of your trips, car and adapter.
      </AppText>
    </Card>
    <Card title="Where it goes">
      <AppText>
        To our server, only when you ask for an AI Report. The server sees your IP address, as any server
        does, and keeps neither it nor the trip. It passes only the figures that it computes to {MODEL_VENDOR}
        , whose language model words the report, and which may keep them for a time.
      </AppText>
      <AppText variant="secondary">
        A record of speed and slope can hint at a route, so it is not anonymous.
      </AppText>
    </Card>
  </>
);
