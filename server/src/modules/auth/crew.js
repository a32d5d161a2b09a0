/** Returns the id of the driver that `user` acts for, or null. */
export function getCrewDriverId(user) {
  return user.role === 'driver' ? user.id : user.linkedDriverId;
}
