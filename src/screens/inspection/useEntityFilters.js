import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useNow} from '../../hooks/useNow';
import {usePosition} from '../../hooks/usePosition';
import {selectMatchingEntityItems} from '../../store/selectors/entities';
import {
  selectEntityFilters,
  setEntityFilters,
} from '../../store/slices/entityFilters';

/** Returns the shared filters, the entities that match them, and the user's location. */
export function useEntityFilters() {
  const dispatch = useDispatch();
  const now = useNow();
  const filters = useSelector(selectEntityFilters);
  const items = useSelector(state => selectMatchingEntityItems(state, now));
  const location = usePosition();
  const {position} = location;

  useEffect(() => {
    if (position) {
      dispatch(setEntityFilters({position}));
    }
  }, [dispatch, position]);

  return {
    filters,
    items,
    location,
    changeFilters: changes => dispatch(setEntityFilters(changes)),
  };
}
