/** Returns a time zone in which it is about noon, so that no test runs across local midnight. */
function getMiddayTimeZone() {
  // The sign of an Etc/GMT zone is the opposite of its UTC offset.
  const hourCount = new Date().getUTCHours() - 11;
  return `Etc/GMT${hourCount < 0 ? '' : '+'}${hourCount}`;
}

module.exports = {getMiddayTimeZone};
