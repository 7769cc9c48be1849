import { RECORD_LINK } from "../../services/device/recordLink.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";

export const RecordLinkCard = () =>
  RECORD_LINK ? (
    <Card title="One tap from the car">
      <AppText variant="secondary">
        Have your phone’s automation open this link when the car’s Bluetooth connects. It shows Record with
        your last vehicle, and you tap Start.
      </AppText>
      <AppText selectable mono>
        {RECORD_LINK}
      </AppText>
    </Card>
  ) : null;
