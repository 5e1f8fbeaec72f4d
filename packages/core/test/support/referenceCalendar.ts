// Calendar arithmetic that shares no code with src/dates.ts and ignores the local time zone.
const MS_PER_DAY = 86_400_000;

export function toEpochDay(date) {
  return Date.parse(date) / MS_PER_DAY;
}

export function formatEpochDay(epochDay) {
  return new Date(epochDay * MS_PER_DAY).toISOString().slice(0, 10);
}
