import { View } from "react-native";
import { PartLegend } from "../components/charts/Legend.js";
import { Page, useBottomClearance } from "../components/Page.js";
import { RouteMap } from "../components/report/RouteMap.js";
import { EmptyState, Loaded } from "../components/StateView.js";
import { SPACE } from "../constants/theme.js";
import { useTripReport } from "../hooks/useTripReport.js";

export const RouteMapScreen = ({ route: { params } }) => {
  const stored = useTripReport(params.tripId);
  const paddingBottom = useBottomClearance();
  return (
    <Page back title="Route" scroll={false}>
      <Loaded from={stored}>
        {(data) =>
          data?.route ? (
            <>
              <RouteMap route={data.route} />
              <View style={{ padding: SPACE.page, paddingBottom }}>
                <PartLegend parts={data.route.part} />
              </View>
            </>
          ) : (
            <EmptyState icon="map-marker-off-outline" title="This trip has no route" />
          )
        }
      </Loaded>
    </Page>
  );
};
