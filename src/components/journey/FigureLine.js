import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme.js";
import { useIsCramped } from "../../hooks/useIsCramped.js";
import { AppText } from "../AppText.js";
import { Sentence } from "../report/Sentence.js";

export const spokenOf = ({ title, figure, text }) => [title, figure, text].filter(Boolean).join(". ");

/** A way or a journey in a card's list: its `title` and its `figure` on one line, and its `text` under them. */
export const FigureLine = ({ title, figure, text }) => {
  const cramped = useIsCramped();
  return (
    <View style={styles.words}>
      <View style={!cramped && styles.heading}>
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {figure ? (
          <Sentence variant={cramped ? "body" : "strong"} text={figure} style={styles.figure} />
        ) : null}
      </View>
      {text ? <Sentence variant="secondary" text={text} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  words: { flex: 1, gap: 2 },
  heading: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.medium },
  figure: { flexShrink: 0, fontVariant: ["tabular-nums"] },
});
