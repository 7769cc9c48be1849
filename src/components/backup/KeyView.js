import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { CopyButton } from "../CopyButton.js";

/**
 * The key to read and to copy. A line breaks only between its groups, which a screen reader spells one at a time. The
 * hyphens are shown, since other programs need them.
 */
export const KeyView = ({ backupKey, onCopied }) => {
  const groups = backupKey.split("-");
  return (
    <>
      <AppText>
        It locks your backups, and you need it on a new phone. Nobody can recover it for you, so keep it in a
        password manager or on paper.
      </AppText>
      <View testID="key" style={[styles.box, { backgroundColor: usePalette().control }]}>
        {groups.map((group, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`Group ${index + 1} of ${groups.length}: ${[...group].join(", ")}`}
          >
            <AppText variant="figure" mono>
              {index < groups.length - 1 ? `${group}-` : group}
            </AppText>
          </View>
        ))}
      </View>
      <CopyButton text={backupKey} title="Copy the key" onCopied={onCopied} />
    </>
  );
};

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: SPACE.tiny,
    padding: SPACE.page,
    borderRadius: RADIUS.row,
  },
});
