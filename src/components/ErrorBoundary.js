import { Component, Fragment } from "react";
import { log } from "../services/runtime/log.js";
import { ErrorState } from "./StateView.js";

/** An unexpected error shows a way out, inside `frame`. Recording does not depend on any screen, so it carries on. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    log.error("A screen failed", error);
  }

  render() {
    const { error } = this.state;
    const { frame: Frame = Fragment, children } = this.props;
    return error ? (
      <Frame>
        <ErrorState error={error} onRetry={() => this.setState({ error: null })} />
      </Frame>
    ) : (
      children
    );
  }
}
