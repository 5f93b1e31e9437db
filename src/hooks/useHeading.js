import { getHeadingDegrees } from '../geo'
import { useDeclination } from './useDeclination'
import { useOrientation } from './useOrientation'

/** Returns the phone's true heading, which is null until the compass reports. */
export function useHeading() {
  const { quaternion, isAvailable } = useOrientation()
  const declinationDegrees = useDeclination() ?? 0
  return {
    headingDegrees: quaternion && getHeadingDegrees(quaternion, declinationDegrees),
    hasCompass: isAvailable
  }
}
