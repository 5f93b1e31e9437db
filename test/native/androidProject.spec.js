import { readdirSync } from 'node:fs'

import { name as appName } from '../../app.json'
import { FONT_DIRECTORY, FONT_FILE_NAMES, readText, resolvePath } from './projectFiles'

const rootGradle = readText('android/build.gradle')
const appGradle = readText('android/app/build.gradle')
const assetsGradle = readText('android/app/assets.gradle')
const mainActivity = readText('android/app/src/main/java/app/threeprong/MainActivity.kt')

describe('the Android project', () => {
  it('has the application id app.threeprong', () => {
    expect(appGradle).toContain('applicationId "app.threeprong"')
  })

  it('takes its version from package.json', () => {
    expect(appGradle).toMatch(/def appVersion = .*package\.json.*\.version/)
    expect(appGradle).toContain('versionName appVersion')
  })

  it('requires API level 26', () => {
    expect(rootGradle).toContain('minSdkVersion = 26')
  })

  it('leaves minification off', () => {
    expect(appGradle).toContain('minifyEnabled false')
  })

  it('excludes the install referrer client', () => {
    expect(appGradle).toContain('exclude group: "com.android.installreferrer"')
  })

  it('sets no version that would link Firebase or the Play identifier libraries', () => {
    expect(rootGradle).not.toMatch(/firebase|playServices/i)
  })

  it('reads every signing value from the environment', () => {
    const values = readText('android/app/signing.gradle').match(/releaseSigning\.\w+ = .*/g)

    expect(appGradle).toContain('apply from: "signing.gradle"')
    expect(values).toEqual(Array(4).fill(expect.stringContaining('System.getenv(')))
  })

  it('holds no keystore', () => {
    const names = readdirSync(resolvePath('android/app'))

    expect(names.filter(name => /\.(keystore|jks)$/.test(name))).toEqual([])
  })

  it('packages the fonts of the type scale', () => {
    expect(appGradle).toContain('apply from: "assets.gradle"')
    expect(assetsGradle).toContain(FONT_DIRECTORY)
    expect(assetsGradle.match(/[\w-]+\.ttf/g).sort()).toEqual(FONT_FILE_NAMES)
  })

  it('packages the chime in res/raw', () => {
    expect(assetsGradle).toMatch(/assets\/chime\.wav"\s+into "\$outputDirectory\/res\/raw"/)
  })

  it('renders the component that index.js registers', () => {
    expect(mainActivity).toContain(`getMainComponentName(): String = "${appName}"`)
  })

  it("installs react-native-screens' fragment factory before restoring state", () => {
    expect(mainActivity).toMatch(/fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/)
  })
})
