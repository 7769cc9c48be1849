import { useIsFocused, useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useCallback, useRef } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { BackupReminder } from "../backup/BackupReminder.js";
import { ImportBackupButton } from "../backup/ImportBackupButton.js";
import { Button } from "../Button.js";
import { ErrorCallout } from "../Callout.js";
import { useBottomClearance } from "../Page.js";
import { ProgressCard } from "../progress/ProgressCard.js";
import { EmptyState, Loaded } from "../StateView.js";
import { DemoCard } from "./DemoCard.js";
import { TripCard } from "./TripCard.js";
import { useTripPages } from "./useTripPages.js";

const idOf = (trip) => trip.id;
const Gap = () => <View style={styles.gap} />;
/** Left on, a new trip would be added out of sight above the first row. */
const SHOW_NEW_ROWS = { disabled: true };

const NoTrips = () => {
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={[styles.empty, { paddingBottom: useBottomClearance() }]}>
      <EmptyState icon="map-marker-path" title={"No trips yet.\nStart one from Record."}>
        <Button
          title="Go to Record"
          icon="record-circle-outline"
          onPress={() => navigation.navigate("Record")}
        />
        <ImportBackupButton />
        <Button
          title="Import from another app"
          kind="plain"
          onPress={() => navigation.navigate("ImportDrives")}
        />
      </EmptyState>
      <DemoCard />
    </ScrollView>
  );
};

const Rows = ({ trips, more, showVehicle }) => {
  const navigation = useNavigation();
  const paddingBottom = useBottomClearance();
  const list = useRef(null);
  const offset = useRef(0);
  const open = useCallback(({ id }) => navigation.navigate("TripReport", { tripId: id }), [navigation]);

  // In a browser a hidden list has no height to window by, and would draw and load every trip.
  if (!useIsFocused() && Platform.OS === "web") return null;
  return (
    <FlashList
      ref={list}
      data={trips}
      keyExtractor={idOf}
      renderItem={({ item }) => <TripCard trip={item} showVehicle={showVehicle} onOpen={open} />}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <>
          <BackupReminder />
          <ProgressCard trips={trips} showVehicle={showVehicle} />
        </>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <ErrorCallout title="Older trips could not be loaded" error={more.error} />
          {more.error ? <Button title="Try again" kind="secondary" onPress={more.run} /> : null}
          {trips.some((trip) => trip.demo) ? <DemoCard /> : null}
        </View>
      }
      onEndReached={more.run}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLoad={() => list.current.scrollToOffset({ offset: offset.current })}
      contentContainerStyle={{ ...styles.rows, paddingBottom }}
    />
  );
};

export const TripList = ({ vehicleId, showVehicle }) => {
  const pages = useTripPages(vehicleId);
  return (
    <Loaded from={pages}>
      {(trips) =>
        trips.length === 0 ? <NoTrips /> : <Rows trips={trips} more={pages.more} showVehicle={showVehicle} />
      }
    </Loaded>
  );
};

const styles = StyleSheet.create({
  empty: { flexGrow: 1, paddingHorizontal: SPACE.page },
  rows: { paddingHorizontal: SPACE.page, paddingTop: SPACE.small },
  gap: { height: SPACE.medium },
  footer: { gap: SPACE.medium, paddingTop: SPACE.hero },
});
