import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { getDeclinationDegrees } from '../../geo'
import { usePositionWatch } from '../../hooks'
import { selectFix } from '../../store'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'
import { SlopeReading } from './slope/SlopeReading'

export function SlopeCheckScreen() {
  usePositionWatch()
  const fix = useSelector(selectFix)
  const declinationDegrees = useMemo(
    () => (fix ? getDeclinationDegrees(fix, fix.timestampMs) : null),
    [fix]
  )
  return (
    <TopicScreen topic={TOPICS.slopeCheck}>
      <SlopeReading declinationDegrees={declinationDegrees} />
    </TopicScreen>
  )
}
