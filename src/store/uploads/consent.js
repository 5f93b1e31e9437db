import { getMatchingIds, planRemoval } from '../records'

/** Removes the upload items of the finds `findIds`. */
export function planUploadRemoval(log, findIds) {
  const findIdSet = new Set(findIds)
  return planRemoval(
    'uploads',
    getMatchingIds(log, 'uploads', item => findIdSet.has(item.findId))
  )
}

/** True while the user's consent covers the find `findId`. */
export function isUploadAllowed(log, findId) {
  const find = log.finds[findId]
  return log.settings.contributeImages && find !== undefined && find.verdict !== 'rejected'
}
