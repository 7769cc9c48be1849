import { View } from "react-native";
import { questionInWords } from "../../services/wording/fillUpLists.js";
import { Card } from "../Card.js";
import { Field } from "../Field.js";
import { Icon } from "../Icon.js";
import { InfoRow } from "../InfoRow.js";
import { Touchable } from "../Touchable.js";

/** Nothing is chosen at first, so that a hasty tap saves no guess. */
export const ListQuestionCard = ({ question, onAnswer }) => {
  const { text, options } = questionInWords(question);
  return (
    <Card>
      <Field label={text}>
        <View role="radiogroup" aria-label={text}>
          {options.map(({ value, label }) => {
            const chosen = value === question.answer;
            return (
              <Touchable
                key={value}
                role="radio"
                aria-label={label}
                aria-checked={chosen}
                onPress={() => onAnswer(value)}
                style={{ justifyContent: "center" }}
              >
                <InfoRow title={label}>
                  <Icon
                    name={chosen ? "radiobox-marked" : "radiobox-blank"}
                    tone={chosen ? undefined : "secondary"}
                  />
                </InfoRow>
              </Touchable>
            );
          })}
        </View>
      </Field>
    </Card>
  );
};
