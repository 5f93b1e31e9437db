import { createSlice } from '@reduxjs/toolkit'

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: { camera: 'undetermined', location: 'undetermined', photoLibrary: 'undetermined' },
  reducers: {
    permissionChanged(state, { payload: { name, status } }) {
      state[name] = status
    }
  }
})

export const { permissionChanged } = permissionsSlice.actions

export const selectPermissions = state => state.permissions

export const selectCanUseLocation = ({ permissions }) =>
  permissions.location === 'granted' || permissions.location === 'approximate'
