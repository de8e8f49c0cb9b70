/** A zone whose clocks show this hour at `now`. The sign in an `Etc/GMT` name is the other way round. */
export function zoneAtHour(hour, now = Date.now()) {
  const east = ((hour - new Date(now).getUTCHours() + 34) % 24) - 10;
  return `Etc/GMT${east > 0 ? '-' : '+'}${Math.abs(east)}`;
}
