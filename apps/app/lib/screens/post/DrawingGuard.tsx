import { Component } from "react";
import type { ReactNode } from "react";

interface Props {
  /** A failure is forgotten when this changes, as when a row is recycled. */
  subject: string;
  fallback: ReactNode;
  children: ReactNode;
}

/** Keeps one post that cannot be drawn from taking the screen down. */
export class DrawingGuard extends Component<Props> {
  override state = { failed: false, subject: this.props.subject };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  static getDerivedStateFromProps(props: Props, state: { subject: string }) {
    const { subject } = props;
    return subject === state.subject ? null : { failed: false, subject };
  }

  override render() {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}
