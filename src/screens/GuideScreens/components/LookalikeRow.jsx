import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { Badge, Icon } from '../../../ui'
import { HAZARDS, LOOKALIKES } from '../content/lookalikes'
import { LOOKALIKE_ROUTE } from '../content/topics'
import { IllustratedRow } from './IllustratedRow'

/** A link to a look-alike, with its leaf, its distinguishing trait and any hazard. */
export function LookalikeRow({ lookalikeId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { hazard } = LOOKALIKES[lookalikeId]
  return (
    <IllustratedRow
      drawingName={`${lookalikeId}Leaf`}
      title={t(`lookalikes.plants.${lookalikeId}.name`)}
      badge={hazard && <Badge label={t(`lookalikes.hazards.${hazard}`)} {...HAZARDS[hazard]} />}
      description={t(`lookalikes.plants.${lookalikeId}.summary`)}
      right={<Icon name="chevron-right" />}
      onPress={() => navigation.navigate(LOOKALIKE_ROUTE, { lookalikeId })}
    />
  )
}
