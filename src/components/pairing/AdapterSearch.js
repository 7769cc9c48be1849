import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Callout } from "../Callout.js";
import { Card } from "../Card.js";
import { Icon, IconBadge } from "../Icon.js";
import { RowCard } from "../InfoRow.js";
import { BluetoothNotice } from "./BluetoothNotice.js";
import { useAdapterSearch } from "./useAdapterSearch.js";

const SIGNALS = {
  strong: { label: "Strong signal", icon: "signal-cellular-3" },
  fair: { label: "Fair signal", icon: "signal-cellular-2" },
  weak: { label: "Weak signal", icon: "signal-cellular-1" },
};

const DeviceGroup = ({ title, icon, devices, onChoose }) =>
  devices.length ? (
    <View style={styles.group}>
      <AppText variant="section">{title}</AppText>
      {devices.map((device) => {
        const name = device.name ?? "Unnamed device";
        const signal = SIGNALS[device.signal];
        return (
          <RowCard
            key={device.id}
            aria-label={`${name}, ${signal.label}`}
            icon={icon}
            title={name}
            detail={signal.label}
            onPress={() => onChoose(device)}
          >
            <Icon name={signal.icon} />
          </RowCard>
        );
      })}
    </View>
  ) : null;

export const AdapterSearch = ({ onChoose }) => {
  const { stage, devices, error, restart, stop } = useAdapterSearch();
  if (error) return <BluetoothNotice error={error} onRetry={restart} />;

  const isOver = stage === "over";
  const overTitle = devices.length ? "Choose your adapter" : "No adapter found";
  // Android connects unreliably while it scans.
  const choose = (device) => {
    stop();
    onChoose(device);
  };
  return (
    <>
      <Card shape="hero" style={styles.hero}>
        <IconBadge name={isOver ? "bluetooth" : "bluetooth-audio"} size={64} />
        <AppText variant="section" center aria-live="polite">
          {isOver ? overTitle : "Looking for adapters"}
        </AppText>
        <AppText tone="secondary" center>
          While parked, plug the adapter into the OBD-II port under the dashboard and turn the ignition on.
        </AppText>
        <Button
          title={isOver ? "Search again" : "Searching"}
          icon="refresh"
          kind="secondary"
          busy={!isOver}
          onPress={restart}
        />
      </Card>
      <DeviceGroup
        title="Adapters"
        icon="car-connected"
        devices={devices.filter((device) => device.likelyAdapter)}
        onChoose={choose}
      />
      <DeviceGroup
        title="Other devices"
        icon="bluetooth"
        devices={devices.filter((device) => !device.likelyAdapter)}
        onChoose={choose}
      />
      <Callout
        title="Not in the list?"
        message="Classic-Bluetooth and Wi-Fi adapters will not appear: it must be Bluetooth LE. Close any other app that uses the adapter. There is no need to pair it in the phone's settings."
      />
    </>
  );
};

const styles = StyleSheet.create({
  hero: { alignItems: "center", padding: SPACE.hero },
  group: { gap: SPACE.medium },
});
