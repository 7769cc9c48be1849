import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { MoreLink } from "./MoreLink.js";
import { Sentence } from "./Sentence.js";

export const NextStepCard = ({ nextStep: { kind, title, lead, text, stretch }, onStretch }) => (
  <Card>
    <View style={styles.words}>
      <View style={styles.heading}>
        <Icon name={kind === "nextStep" ? "lightbulb-on-outline" : "check-circle-outline"} tone="good" />
        <AppText variant="strong" role="heading">
          {title}
        </AppText>
      </View>
      {lead ? <Sentence variant="secondary" text={lead} /> : null}
      <Sentence variant="secondary" tone="text" text={text} />
    </View>
    {stretch ? <MoreLink title="See that moment" onPress={() => onStretch(stretch)} /> : null}
  </Card>
);

const styles = StyleSheet.create({
  words: { gap: SPACE.tiny },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.small },
});
