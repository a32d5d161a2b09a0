import {selectUnresolvedRejections} from '../store/selectors/tickets';
import {selectUserId} from '../store/slices/session';
import {
  announceRejection,
  selectIsRejectionAnnounced,
} from '../store/slices/settings';

/** Announces a rejected ticket unless a push or a refresh has already done so. */
function announceRejectionOnce({ticketId, ticketNumber, rejectReason}) {
  return (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (!selectIsRejectionAnnounced(getState(), {userId, ticketId})) {
      dispatch(
        announceRejection({userId, ticketId, ticketNumber, rejectReason}),
      );
    }
  };
}

export function announceCachedRejections() {
  return (dispatch, getState) => {
    for (const {id, number, rejectReason} of selectUnresolvedRejections(
      getState(),
    )) {
      dispatch(
        announceRejectionOnce({
          ticketId: id,
          ticketNumber: number,
          rejectReason,
        }),
      );
    }
  };
}

/** Refreshes on each ticket status change and returns a function that unsubscribes. */
export function subscribeToPush() {
  return (dispatch, getState, {client, services, sync}) => {
    const pushService = services.createPushService(client);
    const removeHandler = pushService.onMessage(message => {
      if (message.type === 'ticket_rejected') {
        dispatch(announceRejectionOnce(message));
      }
      sync.refreshData();
    });
    // Without push, the next refresh finds the rejection.
    pushService.register().catch(() => {});

    return () => {
      removeHandler();
      pushService.unregister();
    };
  };
}
