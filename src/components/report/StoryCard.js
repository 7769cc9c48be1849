import { View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { Card } from "../Card.js";
import { Sentence } from "./Sentence.js";

/** What each cause added to steady driving on this trip, with its cost where there is a price. */
export const StoryCard = ({ findings }) => (
  <Card title="In plain words" style={{ gap: SPACE.small }}>
    <View style={{ gap: 6 }}>
      {findings.map(({ title, text }) => (
        <Sentence key={title} variant="secondary" tone="text" text={text} />
      ))}
    </View>
  </Card>
);
