import { Platform } from 'react-native'
import { checkMultiple, requestMultiple } from 'react-native-permissions'

import { createAndroidPermissions } from './androidPermissions'

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

const CAMERA = 'android.permission.CAMERA'
const FINE = 'android.permission.ACCESS_FINE_LOCATION'
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION'
const STORAGE = ['WRITE', 'READ'].map(access => `android.permission.${access}_EXTERNAL_STORAGE`)

describe('Android permissions', () => {
  let permissions

  beforeEach(() => {
    permissions = createAndroidPermissions()
  })

  it.each([
    ['camera', 34, [CAMERA]],
    ['location', 34, [FINE, COARSE]],
    ['photoLibrary', 28, STORAGE],
    ['photoLibrary', 29, []]
  ])('requests %s at API level %i', async (name, apiLevel, systemPermissions) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)

    expect(await permissions.requestPermission(name)).toBe('granted')
    expect(requestMultiple).toHaveBeenLastCalledWith(systemPermissions)
  })

  it('detects approximate location', async () => {
    checkMultiple.mockResolvedValueOnce({ [FINE]: 'denied', [COARSE]: 'granted' })

    expect(await permissions.checkPermission('location')).toBe('approximate')
  })

  it('stays undetermined after a refusal that allows another prompt', async () => {
    requestMultiple.mockResolvedValueOnce({ [CAMERA]: 'denied' })

    expect(await permissions.requestPermission('camera')).toBe('undetermined')
  })

  describe('after a blocked request', () => {
    beforeEach(async () => {
      requestMultiple.mockResolvedValueOnce({ [CAMERA]: 'blocked' })
      await permissions.requestPermission('camera')
    })

    it('remembers the denial', async () => {
      checkMultiple.mockResolvedValueOnce({ [CAMERA]: 'denied' })

      expect(await permissions.checkPermission('camera')).toBe('denied')
    })

    it('reports a grant made in system settings', async () => {
      checkMultiple.mockResolvedValueOnce({ [CAMERA]: 'granted' })

      expect(await permissions.checkPermission('camera')).toBe('granted')
    })
  })
})
