export { DATA_SETS } from './dataSets'
export { loadDataSet } from './loadDataSet'
