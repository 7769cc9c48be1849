import { Component } from "react";
import { log } from "../services/runtime/log.js";
import { ErrorState } from "./StateView.js";

/** An unexpected error shows a way out. Recording does not depend on any screen, so it carries on. */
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
    return error ? (
      <ErrorState error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
