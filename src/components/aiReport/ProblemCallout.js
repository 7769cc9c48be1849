import { Callout, ErrorCallout } from "../Callout.js";

export const ProblemCallout = ({ error }) =>
  error?.offline ? (
    <Callout
      tone="warning"
      icon="wifi-off"
      title={error.message}
      message="Connect to the internet, then try again."
    />
  ) : (
    <ErrorCallout title={error?.refunded && "No report. Your credit was returned."} error={error} />
  );
