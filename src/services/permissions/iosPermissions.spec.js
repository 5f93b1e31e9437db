import { check, checkLocationAccuracy, request } from 'react-native-permissions'

import { iosPermissions } from './iosPermissions'

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'))

beforeEach(() => jest.clearAllMocks())

describe('iOS permissions', () => {
  it.each([
    ['camera', 'ios.permission.CAMERA'],
    ['location', 'ios.permission.LOCATION_WHEN_IN_USE'],
    ['photoLibrary', 'ios.permission.PHOTO_LIBRARY_ADD_ONLY']
  ])('requests %s as %s', async (name, systemPermission) => {
    expect(await iosPermissions.requestPermission(name)).toBe('granted')
    expect(request.mock.calls).toEqual([[systemPermission]])
  })

  it.each([
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
    ['limited', 'granted']
  ])("converts the library's %s to %s", async (result, expected) => {
    check.mockResolvedValueOnce(result)

    expect(await iosPermissions.checkPermission('photoLibrary')).toBe(expected)
  })

  it('detects approximate location', async () => {
    checkLocationAccuracy.mockResolvedValueOnce('reduced')

    expect(await iosPermissions.checkPermission('location')).toBe('approximate')
  })

  it('does not check the accuracy of a denied location, which would reject', async () => {
    check.mockResolvedValueOnce('blocked')

    expect(await iosPermissions.checkPermission('location')).toBe('denied')
    expect(checkLocationAccuracy).not.toHaveBeenCalled()
  })
})
