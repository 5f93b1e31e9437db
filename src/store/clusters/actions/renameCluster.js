import { parseText } from '../../input'
import { updateRecord } from '../../records'

/** An empty `name` restores the default, which screens derive from the cluster's number. */
export const renameCluster = (id, name) => async dispatch =>
  dispatch(updateRecord('clusters', id, { name: parseText(name, 'clusterName') }))
