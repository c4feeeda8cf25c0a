import { Component } from 'react';

/** Shows `Fallback` after a render error. Its `onRestart` mounts the children afresh. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  restart = () => this.setState({ hasError: false });

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRestart={this.restart} />
    ) : (
      children
    );
  }
}
