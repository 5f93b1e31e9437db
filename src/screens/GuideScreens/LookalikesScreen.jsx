import { Block } from './components/Block'
import { LookalikeRow } from './components/LookalikeRow'
import { NeverTasteWarning } from './components/NeverTasteWarning'
import { TopicScreen } from './components/TopicScreen'
import { LOOKALIKE_IDS } from './content/lookalikes'
import { TOPICS } from './content/topics'

export function LookalikesScreen() {
  return (
    <TopicScreen topic={TOPICS.lookalikes}>
      <Block>
        <NeverTasteWarning />
      </Block>
      {LOOKALIKE_IDS.map(id => (
        <LookalikeRow key={id} lookalikeId={id} />
      ))}
    </TopicScreen>
  )
}
