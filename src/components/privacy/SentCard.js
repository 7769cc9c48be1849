import { sum } from "d3-array";
import { useState } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useStored } from "../../hooks/useStored.js";
import { countOf } from "../../utils/format.js";
import { AppText } from "../AppText.js";
import { Button } from "../Button.js";
import { Card } from "../Card.js";
import { InfoRow } from "../InfoRow.js";
import { Loaded } from "../StateView.js";
import { whenOf } from "../trips/tripWords.js";
import { sizeOf } from "./sizeOf.js";

const FIRST_ROWS = 3;
const OUTCOMES = {
  pending: { icon: "progress-clock", words: "waiting for the report" },
  done: { icon: "check", tone: "good", words: "report received" },
  refunded: { icon: "undo", tone: "warning", words: "failed, credit returned" },
};

const loadSent = (storage) => storage.aiReports.listSent();

const SentList = ({ sent }) => {
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? sent : sent.slice(0, FIRST_ROWS);
  return (
    <>
      <AppText>
        {countOf(sent.length, "AI Report request")}, {sizeOf(sum(sent, ({ bytes }) => bytes))} in all.
      </AppText>
      {shown.map(({ id, sentAt, bytes, status }) => {
        const { words, ...badge } = OUTCOMES[status];
        return (
          <InfoRow
            key={id}
            {...badge}
            title={whenOf({ startedAt: sentAt }, format)}
            detail={`${sizeOf(bytes)}, ${words}`}
          />
        );
      })}
      {shown.length < sent.length ? (
        <Button title="Show every request" kind="plain" onPress={() => setShowsAll(true)} />
      ) : null}
    </>
  );
};

export const SentCard = () => (
  <Card title="Sent so far">
    <Loaded from={useStored(loadSent)}>
      {(sent) =>
        sent.length ? <SentList sent={sent} /> : <AppText>Nothing has been sent to our server.</AppText>
      }
    </Loaded>
  </Card>
);
