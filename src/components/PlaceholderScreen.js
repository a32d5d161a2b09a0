import {StackHeader} from './Headers';
import {LoadPlaceholder} from './LoadPlaceholder';
import {Screen} from './Screen';

/** Stands in for a detail screen whose record is loading or failed to load. */
export function PlaceholderScreen({title, error}) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <LoadPlaceholder error={error} />
    </Screen>
  );
}
