import { createContext } from 'react'

import { useHeading } from '../../../hooks'

const HEADING_STEP_DEGREES = 5

export const HeadingContext = createContext(null)

/** Shares one compass watch among the rows' arrows, rounded so that sensor noise renders nothing. */
export function HeadingProvider({ children }) {
  const { headingDegrees } = useHeading()
  const roundedDegrees =
    headingDegrees && Math.round(headingDegrees / HEADING_STEP_DEGREES) * HEADING_STEP_DEGREES
  return <HeadingContext value={roundedDegrees}>{children}</HeadingContext>
}
