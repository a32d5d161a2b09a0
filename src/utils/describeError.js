import {i18n} from '../languages/i18n';

/**
 * Turns any failure into a translated message and the action that can help.
 *
 * @param {import('./errors').SerializedError} error
 * @returns {{message: string, action: 'retry' | 'goBack'}}
 */
export function describeError({code, status, details}) {
  return {
    message: i18n.t([`errors.${code}`, 'errors.unexpected_error'], {
      replace: details,
    }),
    action: status === 403 || status === 404 ? 'goBack' : 'retry',
  };
}
