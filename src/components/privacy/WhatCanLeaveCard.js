import { MODEL_VENDOR } from "../../constants/modelVendor.js";
import { mapProvider } from "../../services/device/map.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { InfoRow } from "../InfoRow.js";

export const WhatCanLeaveCard = () => {
  const provider = mapProvider();
  return (
    <Card title="What can leave, and when">
      <InfoRow
        icon="creation"
        title="When you ask for an AI Report"
        detail={`One trip's speed, slope and engine readings go to our server, which keeps nothing. It passes figures computed from them to ${MODEL_VENDOR}, whose model words the report. Never a location, VIN, date, name or price.`}
      />
      {provider ? (
        <InfoRow
          icon="map-outline"
          title="When you tap Show on map"
          detail={`${provider} sees the area that you look at.`}
        />
      ) : null}
      <InfoRow
        icon="export-variant"
        title="When you save a backup, or share a file"
        detail="It goes only where you send it."
      />
      <InfoRow
        icon="cart-outline"
        title="When the app or its Store opens"
        detail="Your phone's app store is asked for prices and unfinished purchases. It learns nothing of your trips."
      />
      <AppText variant="secondary">
        That is everything. Recording and Trip Reports need no connection.
      </AppText>
    </Card>
  );
};
