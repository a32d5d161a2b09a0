import {createPushService as createServerPushService} from '../../src/services/pushService';
import {createEmitter} from './emitter';

/** Delivers the real server's messages, and messages emitted on demand. */
export function createFakePush() {
  const injectedMessages = createEmitter();
  let isDeliveryEnabled = true;

  function createPushService(client) {
    const pushService = createServerPushService(client);
    return {
      ...pushService,
      onMessage(handler) {
        function deliverMessage(message) {
          if (isDeliveryEnabled) {
            handler(message);
          }
        }
        const unsubscribers = [
          pushService.onMessage(deliverMessage),
          injectedMessages.subscribe(deliverMessage),
        ];
        return () => unsubscribers.forEach(unsubscribe => unsubscribe());
      },
    };
  }

  return {
    createPushService,
    controls: {
      emitTicketRejected: ({ticketId, ticketNumber, rejectReason}) =>
        injectedMessages.emit({
          type: 'ticket_rejected',
          ticketId,
          ticketNumber,
          rejectReason,
        }),
      setEnabled(isEnabled) {
        isDeliveryEnabled = isEnabled;
      },
    },
  };
}
