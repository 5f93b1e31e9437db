import { createContext } from 'react'

import { useHeading } from '../../../hooks'

const ANGLE_STEP_DEGREES = 5

export const HeadingContext = createContext(null)

/** Rounds to the resolution of a row's arrow, so that sensor noise renders nothing. */
export function roundAngle(degrees) {
  return Math.round(degrees / ANGLE_STEP_DEGREES) * ANGLE_STEP_DEGREES
}

/** Shares one compass watch among the rows' arrows. */
export function HeadingProvider({ children }) {
  const { headingDegrees } = useHeading()
  return (
    <HeadingContext value={headingDegrees && roundAngle(headingDegrees)}>{children}</HeadingContext>
  )
}
