export * from './actions/renameCluster'
export * from './clustersSlice'
export * from './membership'
export * from './reclustering'
