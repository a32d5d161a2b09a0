const STATUS_PRECEDENCE = ['granted', 'denied', 'blocked'];

/**
 * Returns the most permissive status of alternative permissions, so that
 * approximate location alone counts as granted.
 *
 * @param {Record<string, string>} statusByPermission
 * @returns {import('../types').PermissionStatus}
 */
export function mergePermissionStatuses(statusByPermission) {
  const statuses = Object.values(statusByPermission);
  return (
    STATUS_PRECEDENCE.find(status => statuses.includes(status)) ?? 'unavailable'
  );
}
