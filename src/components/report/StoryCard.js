import { AppText } from "../AppText.js";
import { Callout } from "../Callout.js";
import { Card } from "../Card.js";

/** The last sentence is always what to change, so it is set apart. */
export const StoryCard = ({ sentences }) => (
  <Card title="In plain words">
    {sentences.slice(0, -1).map((sentence) => (
      <AppText key={sentence}>{sentence}</AppText>
    ))}
    <Callout tone="good" icon="lightbulb-on-outline" title="Next time">
      <AppText>{sentences[sentences.length - 1]}</AppText>
    </Callout>
  </Card>
);
