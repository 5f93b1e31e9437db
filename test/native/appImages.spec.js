import sharp from 'sharp'

import { lightPalette } from '../../src/styles/palettes'
import { readText, readXml, resolvePath } from './projectFiles'

const ANDROID_RESOURCES = 'android/app/src/main/res'
const IOS_ASSETS = 'ios/Threeprong/Images.xcassets'

const readAssetContents = name => JSON.parse(readText(`${IOS_ASSETS}/${name}/Contents.json`))

describe('the app icons', () => {
  it('is 1024 pixels with no alpha channel on iOS', async () => {
    const [{ filename }] = readAssetContents('AppIcon.appiconset').images
    const icon = sharp(resolvePath(IOS_ASSETS, 'AppIcon.appiconset', filename))

    expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false })
  })

  it("stays inside the adaptive icon's 66 dp safe zone on Android", async () => {
    const iconPath = resolvePath(ANDROID_RESOURCES, 'mipmap-mdpi/ic_launcher_foreground.png')
    const alpha = await sharp(iconPath).extractChannel('alpha').raw().toBuffer()
    const radii = [...alpha.keys()]
      .filter(index => alpha[index] > 0)
      .map(index => Math.hypot((index % 108) - 53.5, Math.floor(index / 108) - 53.5))

    expect(alpha).toHaveLength(108 * 108)
    expect(Math.max(...radii)).toBeGreaterThan(28)
    expect(Math.max(...radii)).toBeLessThanOrEqual(33)
  })
})

describe('the launch screens', () => {
  it('uses the header color on Android', () => {
    const { resources } = readXml(`${ANDROID_RESOURCES}/values/colors.xml`)

    expect(resources.color).toContainEqual({ name: 'header', '#text': lightPalette.header })
  })

  it('uses the header color on iOS', () => {
    const { red, green, blue } = readAssetContents('Header.colorset').colors[0].color.components

    expect(`#${red}${green}${blue}`.replaceAll('0x', '')).toBe(lightPalette.header)
  })

  it('shows only the logo on iOS', () => {
    const { document } = readXml('ios/Threeprong/LaunchScreen.storyboard')

    expect(document.scenes.scene.objects.viewController.view.subviews).toEqual({
      imageView: expect.objectContaining({ image: 'LaunchLogo' })
    })
  })
})
