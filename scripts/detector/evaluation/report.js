// Absorbs rounding in limits that are computed, such as a share minus 0.1.
const TOLERANCE = 1e-9

/** A NaN `value`, from a metric with no photos, satisfies no limit. */
export function isWithinLimit(value, { min = -Infinity, max = Infinity }) {
  return value >= min - TOLERANCE && value <= max + TOLERANCE
}

function formatValue(value, unit) {
  if (Number.isNaN(value)) return 'no data'
  return unit ? `${value.toFixed(2)} ${unit}` : `${(value * 100).toFixed(1)}%`
}

function formatLimit(label, limit, { value, unit }) {
  if (!limit) return ''
  const bound = `${'min' in limit ? '>=' : '<='} ${formatValue(limit.min ?? limit.max, unit)}`
  return `${label} ${bound} ${isWithinLimit(value, limit) ? 'met' : 'MISSED'}`
}

export function formatMetric(metric) {
  const { name, value, unit, count, total, interval, target, floor } = metric
  return [
    name.padEnd(40),
    formatValue(value, unit).padStart(10),
    (total ? `${count}/${total}` : '').padStart(8),
    (total ? `[${interval.map(bound => formatValue(bound)).join(', ')}]` : '').padEnd(16),
    formatLimit('target', target, metric).padEnd(23),
    formatLimit('floor', floor, metric)
  ]
    .join('  ')
    .trimEnd()
}
