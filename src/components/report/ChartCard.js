import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Sentence } from "./Sentence.js";

/** A chart under its title and its takeaway in words. */
export const ChartCard = ({ title, takeaway, children }) => (
  <Card>
    <View style={{ gap: SPACE.tiny }}>
      <AppText variant="section">{title}</AppText>
      {takeaway ? <Sentence variant="secondary" text={takeaway} /> : null}
    </View>
    {children}
  </Card>
);
