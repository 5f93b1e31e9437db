import { permissionChanged, selectPermissions } from '../permissionsSlice'

/** Stores and resolves to the status. If the system call fails, the last known status is kept. */
const updatePermission =
  (name, method) =>
  async (dispatch, getState, { services }) => {
    const status = await services.permissions[method](name).catch(() => null)
    if (status) dispatch(permissionChanged({ name, status }))
    return selectPermissions(getState())[name]
  }

/** Shows the system prompt, and resolves to the resulting status. */
export const requestPermission = name => updatePermission(name, 'requestPermission')

export const refreshPermission = name => updatePermission(name, 'checkPermission')

export const refreshPermissions = () => async (dispatch, getState) => {
  const names = Object.keys(selectPermissions(getState()))
  await Promise.all(names.map(name => dispatch(refreshPermission(name))))
}
