import { usePositionWatch } from '../../hooks'
import { TopicScreen } from './components/TopicScreen'
import { TOPICS } from './content/topics'
import { SlopeReading } from './slope/SlopeReading'

export function SlopeCheckScreen() {
  // The fix supplies the magnetic declination.
  usePositionWatch()
  return (
    <TopicScreen topic={TOPICS.slopeCheck}>
      <SlopeReading />
    </TopicScreen>
  )
}
