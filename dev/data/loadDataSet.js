import { clear, setMany } from 'idb-keyval'

import { SCENE_URLS } from '../services/camera/scenes'
import { fileStore } from '../services/files'
import { recordStore } from '../services/storage'
import { DATA_SETS } from './dataSets'

/** Returns a `[name, blob]` pair for each file name in `entries` that ends in a scene's name. */
async function createSceneFiles(entries) {
  const json = Object.values(entries).join()
  const filesByScene = Object.entries(SCENE_URLS).map(async ([scene, url]) => {
    const names =
      json.match(new RegExp(`[\\w-]+-${scene}-(thumb|preview|original)\\.jpg`, 'g')) ?? []
    const blob = await (await fetch(url)).blob()
    return names.map(name => [name, blob])
  })
  return (await Promise.all(filesByScene)).flat()
}

/** Replaces the preview's records and files with the data set `name`. */
export async function loadDataSet(name) {
  const { createEntries, hasNoFiles } = DATA_SETS[name]
  const entries = createEntries()
  await Promise.all([clear(recordStore), clear(fileStore)])
  await setMany(Object.entries(entries), recordStore)
  if (!hasNoFiles) await setMany(await createSceneFiles(entries), fileStore)
}
