/** Keeps GPS on until the returned function is called. */
export const watchPosition =
  () =>
  (_dispatch, _getState, { positionWatcher }) =>
    positionWatcher.addConsumer()
