const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/

export const isString = value => typeof value === 'string'

export const isBoolean = value => typeof value === 'boolean'

export const isTimestamp = value =>
  isString(value) && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value))

/** Accepts 'yyyy-MM-dd' for a day that exists. */
export function isCalendarDate(value) {
  const timestamp = `${value}T00:00:00.000Z`
  return isString(value) && isTimestamp(timestamp) && new Date(timestamp).toJSON() === timestamp
}

export const isNumberIn = (min, max) => value =>
  Number.isFinite(value) && value >= min && value <= max

export const isIntegerIn = (min, max) => value =>
  Number.isInteger(value) && value >= min && value <= max

export const isOneOf = values => value => values.includes(value)

export const isNullOr = isValid => value => value === null || isValid(value)

/** Returns a function that gives the name of a record's first invalid field, or undefined. */
export function createFieldChecker(validators) {
  const fields = Object.keys(validators)
  return record => fields.find(field => !validators[field](record?.[field]))
}

export function hasFields(validators) {
  const findInvalidField = createFieldChecker(validators)
  return value => findInvalidField(value) === undefined
}
