import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useRefreshStore } from "../../stores/refreshStore.js";
import { AppText } from "../AppText.js";
import { ProgressBar } from "../ProgressBar.js";

/** Fewer are done before a line about them could be read. */
const FEWEST_SHOWN = 5;
const LABEL = "Updating reports";

export const RefreshProgress = () => {
  const progress = useRefreshStore((state) => state.progress);
  if (!progress || progress.total < FEWEST_SHOWN) return null;
  const { done, total } = progress;
  return (
    <View style={styles.progress}>
      <AppText variant="caption">{`${LABEL}: ${done} of ${total}`}</AppText>
      <ProgressBar share={done / total} label={LABEL} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: { gap: 4, paddingHorizontal: SPACE.page, paddingBottom: SPACE.small },
});
