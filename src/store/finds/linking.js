import { findNearest } from '../../geo'
import { planSpotInsertion } from '../clusters'
import { mergeChanges, planSave } from '../records'

/** Links `find` to the spot nearest to `candidateSpot` within the radius, or inserts the candidate. */
export function planFindLink(log, find, candidateSpot) {
  const nearestSpot = findNearest(
    Object.values(log.spots),
    candidateSpot,
    log.settings.groupRadiusM
  )
  const spotId = (nearestSpot ?? candidateSpot).id
  return mergeChanges(
    nearestSpot ? {} : planSpotInsertion(log, candidateSpot),
    planSave('finds', { ...find, spotId, pendingSpot: null })
  )
}
