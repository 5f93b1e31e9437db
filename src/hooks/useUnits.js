import { useSelector } from 'react-redux'

import { selectSettings } from '../store'

/** Returns `'metric'` or `'imperial'`. */
export function useUnits() {
  return useSelector(state => selectSettings(state).units)
}
