import {describeError} from '../utils/describeError';
import {Banner} from './Banner';

/** Renders nothing without an error. */
export function ErrorBanner({error}) {
  return error ? (
    <Banner tone="danger" title={describeError(error).message} />
  ) : null;
}
