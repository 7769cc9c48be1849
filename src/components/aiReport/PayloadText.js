import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { SPACE } from "../../constants/theme.js";
import { payloadLines } from "../../services/aiReport/describePayload.js";
import { AppText } from "../AppText.js";
import { useBottomClearance } from "../Page.js";

const renderLine = ({ item }) => (
  <AppText variant="caption" tone="text" selectable mono>
    {item}
  </AppText>
);

/** The whole payload. A long trip's is over a megabyte, so only the lines in view are drawn. */
export const PayloadText = ({ payload }) => (
  <FlashList
    data={useMemo(() => payloadLines(payload), [payload])}
    renderItem={renderLine}
    tabIndex={0}
    contentContainerStyle={{ paddingHorizontal: SPACE.page, paddingBottom: useBottomClearance() }}
  />
);
