import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { groupedRemarks } from "../../services/wording/imports.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";

const MAX_SHOWN = 40;

export const RemarksCard = ({ results }) => {
  const groups = groupedRemarks(results);
  if (groups.length === 0) return null;
  return (
    <Card title="About your files">
      {groups.slice(0, MAX_SHOWN).map(({ files, remark, isProblem }) => (
        <View key={remark} style={{ gap: SPACE.tiny }}>
          <AppText variant="strong" tone={isProblem ? "danger" : undefined}>
            {files}
          </AppText>
          <AppText variant="secondary">{remark}</AppText>
        </View>
      ))}
      {groups.length > MAX_SHOWN ? (
        <AppText variant="secondary">{`And ${groups.length - MAX_SHOWN} more. Choose fewer files to see them.`}</AppText>
      ) : null}
    </Card>
  );
};
