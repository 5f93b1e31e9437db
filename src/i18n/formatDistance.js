import { i18n } from './i18n'

const METERS_PER_FOOT = 0.3048
const METERS_PER_MILE = 1609.344

const UNIT_SYSTEMS = {
  metric: { short: ['meters', 1], long: ['kilometers', 1000] },
  imperial: { short: ['feet', METERS_PER_FOOT], long: ['miles', METERS_PER_MILE] }
}

/** Formats `distanceM` in the short unit below 1,000 of it, and in the long unit from there. */
export function formatDistance(distanceM, units) {
  const [shortUnit, shortUnitM] = UNIT_SYSTEMS[units].short
  const shortValue = Math.round(distanceM / shortUnitM)
  if (shortValue < 1000) return i18n.t(`common.units.${shortUnit}`, { value: shortValue })

  const [longUnit, longUnitM] = UNIT_SYSTEMS[units].long
  const longValue = distanceM / longUnitM
  return i18n.t(`common.units.${longUnit}`, { value: longValue.toFixed(longValue < 99.95 ? 1 : 0) })
}

export function formatAccuracy(accuracyM, units) {
  return `±${formatDistance(accuracyM, units)}`
}
