import {useRef} from 'react';
import {v4 as createUuid} from 'uuid';

/**
 * Gives repeated attempts to create the same record the same id, so that a lost
 * response cannot create two. Other content, or a call of `releaseId`, starts a new id.
 */
export function useRecordId() {
  const attemptRef = useRef(null);

  function assignId(content) {
    const contentKey = JSON.stringify(content);
    if (attemptRef.current?.contentKey !== contentKey) {
      attemptRef.current = {contentKey, id: createUuid()};
    }
    return {id: attemptRef.current.id, ...content};
  }

  function releaseId() {
    attemptRef.current = null;
  }

  return {assignId, releaseId};
}
