/** `[{day, entries}]` for entries that are in order, by the day on which each starts. */
export function byDay(entries, dayOf) {
  const days = [];
  for (const entry of entries) {
    const day = dayOf(entry.startsAt);
    if (days.at(-1)?.day !== day) {
      days.push({day, entries: []});
    }
    days.at(-1).entries.push(entry);
  }
  return days;
}
