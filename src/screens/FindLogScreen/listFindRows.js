import { startOfDay } from 'date-fns/startOfDay'

/** Returns list rows for `finds`, which are newest first, with a heading row for each local day. */
export function listFindRows(finds) {
  const rows = []
  let dayStart = null
  for (const find of finds) {
    if (dayStart === null || find.capturedAt < dayStart) {
      dayStart = startOfDay(new Date(find.capturedAt)).toISOString()
      rows.push({ type: 'day', key: dayStart })
    }
    rows.push({ type: 'find', key: find.id, find })
  }
  return rows
}
