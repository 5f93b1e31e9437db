const TABLE_NAMES = ['spots', 'clusters', 'finds', 'visits', 'uploads']

/** Reads the stored tables without the app's repository. A tombstone is an absent record. */
export function readTables(disk) {
  const tables = Object.fromEntries(TABLE_NAMES.map(table => [table, {}]))
  for (const [key, value] of disk.entries) {
    const [table, id] = key.split('/')
    const record = JSON.parse(value)
    if (id && record) tables[table][id] = record
  }
  return tables
}

function listReferencedFiles({ finds, uploads }) {
  return [
    ...Object.values(finds).flatMap(find => [
      find.localPhotoPath,
      find.localPreviewPath,
      find.localThumbPath
    ]),
    ...Object.values(uploads).map(item => item.strippedPath)
  ].filter(Boolean)
}

function listViolations(tables, disk) {
  const [spots, clusters, finds, visits, uploads] = TABLE_NAMES.map(table =>
    Object.values(tables[table])
  )
  const isStaleCluster = cluster => {
    const members = spots.filter(spot => spot.clusterId === cluster.id)
    const meanLat = members.reduce((sum, spot) => sum + spot.lat, 0) / members.length
    return members.length !== cluster.spotCount || Math.abs(meanLat - cluster.centroidLat) > 1e-9
  }
  const hasDuplicateNumber = (record, index, records) =>
    records.findIndex(other => other.number === record.number) !== index
  const hasPhoto = find =>
    find.localPhotoPath || disk.libraryPhotos.some(photo => photo.assetId === find.photoAssetId)

  return Object.entries({
    spotWithoutCluster: spots.filter(spot => !tables.clusters[spot.clusterId]),
    duplicateSpotNumber: spots.filter(hasDuplicateNumber),
    duplicateClusterNumber: clusters.filter(hasDuplicateNumber),
    staleCluster: clusters.filter(isStaleCluster),
    findWithoutSpot: finds.filter(find => find.spotId !== null && !tables.spots[find.spotId]),
    findWithoutPhoto: finds.filter(find => !hasPhoto(find)),
    visitWithoutSpot: visits.filter(visit => !tables.spots[visit.spotId]),
    uploadWithoutFind: uploads.filter(item => !tables.finds[item.findId]),
    missingFile: listReferencedFiles(tables).filter(name => !disk.files.has(name))
  }).filter(([, records]) => records.length > 0)
}

/** The store equals the disk, and no reference dangles. */
export function expectConsistentLog(app) {
  const { disk } = app.services
  const { spots, clusters, finds, visits, uploads, settings } = app.getState()
  const tables = readTables(disk)
  expect({ spots, clusters, finds, visits, uploads }).toEqual(tables)
  expect(settings).toMatchObject(JSON.parse(disk.entries.get('settings') ?? '{}'))
  expect(listViolations(tables, disk)).toEqual([])
}

/** No orphan file and no tombstone remains. This holds after every start that has no fault. */
export function expectNoOrphans(disk) {
  expect([...disk.files.keys()].sort()).toEqual(listReferencedFiles(readTables(disk)).sort())
  expect([...disk.entries.values()]).not.toContain('null')
}
