import { View } from "react-native";
import { AppText } from "../AppText.js";
import { Sentence } from "./Sentence.js";

/** Worded findings inside a fold, each with its caveat. */
export const Notes = ({ findings }) =>
  findings.map(({ text, caveat }) => (
    <View key={text}>
      <Sentence variant="secondary" tone="text" text={text} />
      {caveat ? <AppText variant="caption">{caveat}</AppText> : null}
    </View>
  ));
