import { i18n } from '../../../i18n'

const METERS_PER_INCH = 0.0254
const LONG_RANGE_M = 1
const QUARTER_GLYPHS = ['', '¼', '½', '¾']

const roundToStep = (value, step) => Math.round(value / step) * step

function formatFraction(value) {
  return `${Math.floor(value) || ''}${QUARTER_GLYPHS[(value % 1) * 4]}`
}

const formatDecimal = value => String(Number(value.toFixed(1)))

const UNIT_FORMATS = {
  centimeters: meters => formatDecimal(meters * 100),
  meters: formatDecimal,
  inches: meters => {
    const inches = meters / METERS_PER_INCH
    return formatFraction(roundToStep(inches, inches < 2 ? 0.25 : 1))
  },
  feet: meters => formatFraction(roundToStep(meters / METERS_PER_INCH / 12, 0.5))
}

// [unit of a range that ends below LONG_RANGE_M, unit of any other range]
const UNITS_BY_SYSTEM = { metric: ['centimeters', 'meters'], imperial: ['inches', 'feet'] }

/** Formats `[minM, maxM]` in one unit of the system `units`, such as "¾ to 1 in". */
export function formatLengthRange([minM, maxM], units) {
  const [shortUnit, longUnit] = UNITS_BY_SYSTEM[units]
  const unit = maxM < LONG_RANGE_M ? shortUnit : longUnit
  const [min, max] = [minM, maxM].map(UNIT_FORMATS[unit])
  return i18n.t(`guide.lengthRanges.${unit}`, { min, max })
}
