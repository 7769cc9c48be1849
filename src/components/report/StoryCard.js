import { Callout } from "../Callout.js";
import { Card } from "../Card.js";
import { Sentence } from "./Sentence.js";

/** The sentences carry on from the headline. The last is always what to change, so it is set apart. */
export const StoryCard = ({ headline, sentences }) => (
  <Card title="In plain words">
    <Sentence variant="strong" text={headline} />
    {sentences.slice(0, -1).map((sentence) => (
      <Sentence key={sentence} text={sentence} />
    ))}
    <Callout tone="good" icon="lightbulb-on-outline" title="Next time">
      <Sentence text={sentences[sentences.length - 1]} />
    </Callout>
  </Card>
);
