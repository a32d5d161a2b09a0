import {Component} from 'react';
import {RecoveryView} from './RecoveryView';

/** Shows a recovery screen after a render error. Retrying remounts the children and leaves the store alone. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <RecoveryView
        cause="render"
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
