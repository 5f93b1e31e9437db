import { openSettings, request } from 'react-native-permissions'

import { createPermissions } from '.'

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

describe('permissions', () => {
  it("opens the app's page in system settings", async () => {
    await createPermissions().openSettings()

    expect(openSettings).toHaveBeenCalledWith('application')
  })

  it('reports an open prompt until the request resolves', async () => {
    const permissions = createPermissions()

    const pendingStatus = permissions.requestPermission('camera')
    expect(permissions.isPromptOpen()).toBe(true)

    expect(await pendingStatus).toBe('granted')
    expect(permissions.isPromptOpen()).toBe(false)
  })

  it('reports no open prompt after a failed request', async () => {
    const permissions = createPermissions()
    request.mockRejectedValueOnce(new Error('No activity'))

    await expect(permissions.requestPermission('camera')).rejects.toThrow('No activity')

    expect(permissions.isPromptOpen()).toBe(false)
  })
})
