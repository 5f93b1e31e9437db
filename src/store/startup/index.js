export * from './actions/loadLog'
export * from './actions/startApp'
