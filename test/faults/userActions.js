import * as store from '../../src/store'

// Each action performs one user action and, once the app confirms it, records its effect in
// `model`: `{ spots, finds, visits, isOptedIn, consentedFindIds }`. `pick` returns a random element.

const OFFSETS_M = [0, 20, 45, 90, 130, 260, 300, 700]

const pickId = (table, pick) => pick(Object.keys(table)) ?? 'unknown'

function removeWhere(table, predicate) {
  for (const [id, record] of Object.entries(table)) if (predicate(record)) delete table[id]
}

async function pin({ app, model, pick }) {
  const { id, lat } = await app.pinAt(pick(OFFSETS_M))
  model.spots[id] ??= { lat }
}

async function capture({ app, model, pick, pendingTasks }) {
  app.moveTo(pick(OFFSETS_M))
  model.isCapturingWithConsent = model.isOptedIn
  const { findId, locationResult } = await app.capture().finally(() => {
    model.isCapturingWithConsent = false
  })
  model.finds[findId] = {}
  if (model.isOptedIn) model.consentedFindIds.add(findId)
  const recordLocation = ({ spotId, isNewSpot }) => {
    if (isNewSpot) model.spots[spotId] = {}
    model.finds[findId].spotId = spotId
  }
  pendingTasks.push(locationResult.then(recordLocation))
}

async function undoPin({ app, model, pick }) {
  const id = pickId(model.spots, pick)
  if (await app.dispatch(store.undoPin(id))) delete model.spots[id]
}

async function editSpot({ app, model, pick }) {
  const id = pickId(model.spots, pick)
  const changes = { label: pick(['Cove', 'Bench 🌿']), status: pick(store.SPOT_STATUSES) }
  await app.dispatch(store.updateSpot(id, changes))
  Object.assign(model.spots[id], changes)
}

async function deleteSpot({ app, model, pick }) {
  const id = pickId(model.spots, pick)
  await app.dispatch(store.deleteSpot(id))
  delete model.spots[id]
  removeWhere(model.finds, find => find.spotId === id)
  removeWhere(model.visits, visit => visit.spotId === id)
}

async function editFind({ app, model, pick }) {
  const id = pickId(model.finds, pick)
  const verdict = pick(store.FIND_VERDICTS)
  await app.dispatch(store.updateFind(id, { verdict }))
  model.finds[id].verdict = verdict
  if (verdict === 'rejected') model.consentedFindIds.delete(id)
}

async function attachFind({ app, model, pick }) {
  const [id, spotId] = [pickId(model.finds, pick), pickId(model.spots, pick)]
  await app.dispatch(store.attachFind(id, spotId))
  model.finds[id].spotId = spotId
}

async function deleteFind({ app, model, pick }) {
  const id = pickId(model.finds, pick)
  await app.dispatch(store.deleteFind(id))
  delete model.finds[id]
  model.consentedFindIds.delete(id)
}

async function saveVisit({ app, model, pick }) {
  const fields = { spotId: pickId(model.spots, pick), rootsDug: pick([0, 1, 2]) }
  const existingId = pick([undefined, pick(Object.keys(model.visits))])
  const { id } = await app.dispatch(store.saveVisit({ id: existingId, ...fields }))
  model.visits[id] = fields
}

async function deleteVisit({ app, model, pick }) {
  const id = pickId(model.visits, pick)
  await app.dispatch(store.deleteVisit(id))
  delete model.visits[id]
}

async function setContribution({ app, model, pick }) {
  const isEnabled = pick([true, true, false])
  await app.dispatch(store.setContribution(isEnabled))
  model.isOptedIn = isEnabled
  if (!isEnabled) model.consentedFindIds.clear()
}

async function deleteAllData({ app, model }) {
  await app.dispatch(store.deleteAllData()).catch(error => {
    if (!error.message.startsWith('Records were deleted')) throw error
  })
  Object.assign(model, createModel())
}

const saveToLibrary = ({ app, model, pick }) =>
  app.dispatch(store.saveFindToLibrary(pickId(model.finds, pick)))

const changeRadius = ({ app, pick }) =>
  app.dispatch(store.changeGroupRadius(pick(store.GROUP_RADII_M)))

const retryUploads = ({ app }) => app.dispatch(store.retryFailedUploads())

export function createModel() {
  return { spots: {}, finds: {}, visits: {}, isOptedIn: false, consentedFindIds: new Set() }
}

/** The actions that are available before the log has loaded. */
export const SCAN_ACTIONS = [pin, capture]

const COMMON_ACTIONS = [
  ...SCAN_ACTIONS,
  ...SCAN_ACTIONS,
  ...SCAN_ACTIONS,
  undoPin,
  editSpot,
  deleteSpot,
  editFind,
  attachFind,
  deleteFind,
  saveToLibrary,
  saveVisit,
  deleteVisit,
  changeRadius,
  setContribution,
  retryUploads
]

/** Repetition sets the weights: a wipe is rare enough for the log to grow. */
export const USER_ACTIONS = [...COMMON_ACTIONS, ...COMMON_ACTIONS, ...COMMON_ACTIONS, deleteAllData]
