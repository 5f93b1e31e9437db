import { parse } from 'plist'

import { FONT_FILE_NAMES, readText } from './projectFiles'

const info = parse(readText('ios/Threeprong/Info.plist'))
const privacyManifest = parse(readText('ios/Threeprong/PrivacyInfo.xcprivacy'))

describe('Info.plist', () => {
  it('explains each protected resource that the app links, and no other', () => {
    const usageEntries = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))
    const sentence = expect.stringMatching(/^Threeprong .+\.$/)

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription: sentence,
      NSLocationWhenInUseUsageDescription: sentence,
      NSMotionUsageDescription: sentence,
      NSPhotoLibraryAddUsageDescription: sentence,
      NSPhotoLibraryUsageDescription: sentence
    })
  })

  it('declares one scene, handled by SceneDelegate', () => {
    expect(info.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' }
        ]
      }
    })
  })

  it('locks portrait', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait'])
  })

  it('lists the text fonts and the icon font', () => {
    expect(info.UIAppFonts).toEqual(['MaterialDesignIcons.ttf', ...FONT_FILE_NAMES])
  })

  it('requires HTTPS outside the local network', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true
    })
  })

  it('queries for a map app', () => {
    expect(info.LSApplicationQueriesSchemes).toEqual(['maps'])
  })

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not set %s', key => {
    expect(info).not.toHaveProperty(key)
  })
})

describe('the privacy manifest', () => {
  it('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false)
  })

  it('declares contributed photos, unlinked to the user, as the only collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toMatchObject([
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePhotosorVideos',
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false
      }
    ])
  })
})
