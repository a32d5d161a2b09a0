import {toApiTimestamp} from '../../utils/dates';
import {getCurrentTime} from '../slices/connection';
import {requireUser} from '../slices/session';
import {enqueueEntry} from './queue';

/** @param {import('../../api/types').Inspection['checklist']} checklist */
export function submitInspection(draft, checklist) {
  return (dispatch, getState) => {
    const {entity} = draft.context;
    const {result, remarks, followUpDate} = draft.values;
    const body = {
      id: draft.id,
      entityId: entity.id,
      inspectedAt: toApiTimestamp(getCurrentTime(getState())),
      checklist: checklist.map(row => ({...row, trapLabel: undefined})),
      result,
      remarks: remarks.trim() || undefined,
      followUpDate: followUpDate ?? undefined,
      photos: draft.photos.map(({id}) => ({id})),
    };
    const context = {
      entityName: entity.name,
      inspectorName: requireUser(getState()).name,
      checklist,
    };
    return dispatch(
      enqueueEntry(
        {id: draft.id, type: 'inspection', body, context, photos: draft.photos},
        draft,
      ),
    );
  };
}
