import { readdirSync } from 'node:fs'

import { dependencies } from '../../package.json'
import { readText, resolvePath } from './projectFiles'

describe.each(readdirSync(resolvePath('patches')))('patches/%s', fileName => {
  it('matches the pinned version', () => {
    const segments = fileName.replace(/\.patch$/, '').split('+')

    expect(dependencies[segments.slice(0, -1).join('/')]).toBe(segments.at(-1))
  })

  it('starts with its reason and upstream link', () => {
    const [preamble] = readText(`patches/${fileName}`).split('diff --git')

    expect(preamble).toMatch(/\S\nUpstream: https:\/\/github\.com\//)
  })
})

describe('the patched sources', () => {
  it('request high-accuracy positions from GPS on Android', () => {
    const source = readText(
      'node_modules/react-native-geolocation-service/android/src/main/java/com/agontuk/RNFusedLocation/LocationManagerProvider.java'
    )

    expect(source).toMatch(
      /LocationAccuracy\.high && canUseGps\(\)\) {\s+return LocationManager\.GPS_PROVIDER/
    )
  })

  it('observe no audio session notification on iOS', () => {
    expect(readText('node_modules/react-native-sound/ios/RNSound.mm')).not.toContain('addObserver')
  })
})
