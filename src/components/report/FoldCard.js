import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE, tintOf } from "../../constants/theme.js";
import { usePalette } from "../../hooks/usePalette.js";
import { AppText } from "../AppText.js";
import { Card } from "../Card.js";
import { Icon, RowBadge } from "../Icon.js";
import { Touchable } from "../Touchable.js";
import { chevronOf } from "./MoreLink.js";
import { Sentence } from "./Sentence.js";

const BADGE_SIZE = 32;

/**
 * A title and a takeaway, with the `children` behind a tap on them. `label` names what the tap unfolds, and with no
 * children there is nothing to tap. `chart(open)` is always shown. `isProminent` darkens the takeaway, and
 * `isWarning` also tints the card. With `onPress` in place of children, the tap leads on.
 */
export const FoldCard = ({
  title,
  takeaway,
  icon,
  tone,
  isProminent,
  isWarning,
  label = `${title}: details`,
  chart,
  testID,
  onPress,
  children,
}) => {
  const [open, setOpen] = useState(false);
  const expanded = onPress ? undefined : open;
  const tinted = { backgroundColor: tintOf(usePalette().warning), boxShadow: "none" };
  return (
    <Card testID={testID} style={[chart ? null : styles.note, isWarning && tinted]}>
      <View style={styles.head}>
        {icon ? <RowBadge name={icon} tone={tone} size={BADGE_SIZE} /> : null}
        <View style={styles.words}>
          <AppText variant={chart ? "section" : "strong"} role="heading" style={styles.title}>
            {title}
          </AppText>
          {takeaway ? (
            <Sentence
              variant="secondary"
              tone={isProminent || isWarning ? "text" : undefined}
              text={takeaway}
            />
          ) : null}
        </View>
        {children || onPress ? (
          // It lies over the words, since a heading inside a button is lost to a screen reader.
          <Touchable
            aria-label={label}
            aria-expanded={expanded}
            onPress={onPress ?? (() => setOpen(!open))}
            style={[styles.button, !takeaway && styles.centred]}
          >
            <Icon name={chevronOf(expanded)} />
          </Touchable>
        ) : null}
      </View>
      {chart?.(open)}
      {open ? children : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  note: { paddingVertical: SPACE.medium },
  head: { flexDirection: "row", gap: SPACE.medium },
  words: { flex: 1, gap: 2, justifyContent: "center" },
  title: { paddingRight: SPACE.hero + SPACE.tiny },
  button: {
    position: "absolute",
    top: -SPACE.medium,
    bottom: -SPACE.medium,
    left: 0,
    right: 0,
    paddingTop: SPACE.medium,
    alignItems: "flex-end",
  },
  centred: { paddingTop: 0, justifyContent: "center" },
});
