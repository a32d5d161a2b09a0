import {useSelector} from 'react-redux';
import {selectIsCacheLoaded} from '../store/slices/cache';
import {selectRefreshError} from '../store/slices/connection';
import {LoadPlaceholder} from './LoadPlaceholder';

/** Renders its children once the cache has been loaded, and the loading or error state before. */
export function CacheGate({children}) {
  const isLoaded = useSelector(selectIsCacheLoaded);
  const error = useSelector(selectRefreshError);
  return isLoaded ? children : <LoadPlaceholder error={error} />;
}
