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
  unsent: { icon: "wifi-off", tone: "secondary", words: "no connection, credit returned" },
};

const loadRecord = async ({ aiReports }) => ({
  requests: await aiReports.listSent(),
  imported: await aiReports.countImported(),
});

const hasLeft = ({ status }) => status !== "unsent";

// The record starts afresh at Delete My Data, so it cannot speak for the time before.
const totalOf = (sent) =>
  sent.length
    ? `${countOf(sent.length, "AI Report request")}, ${sizeOf(sum(sent, ({ bytes }) => bytes))} in all.`
    : "No trip has gone to our server since the app was installed or its data was deleted.";

const SentList = ({ requests, imported }) => {
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? requests : requests.slice(0, FIRST_ROWS);
  return (
    <>
      <AppText>{totalOf(requests.filter(hasLeft))}</AppText>
      {imported ? (
        <AppText>
          {countOf(imported, "AI Report")} came with an import.{" "}
          {imported === 1 ? "Its trip was" : "Their trips were"} sent earlier, from this phone or another.
        </AppText>
      ) : null}
      {shown.map((request) => {
        const { words, ...badge } = OUTCOMES[request.status];
        return (
          <InfoRow
            key={request.id}
            {...badge}
            title={whenOf({ startedAt: request.sentAt }, format)}
            detail={`${hasLeft(request) ? sizeOf(request.bytes) : "Not sent"}, ${words}`}
          />
        );
      })}
      {shown.length < requests.length ? (
        <Button title="Show every request" kind="plain" onPress={() => setShowsAll(true)} />
      ) : null}
    </>
  );
};

export const SentCard = () => (
  <Card title="Sent so far">
    <Loaded from={useStored(loadRecord)}>{(record) => <SentList {...record} />}</Loaded>
  </Card>
);
