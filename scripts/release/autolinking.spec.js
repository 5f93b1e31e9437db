import path from 'node:path'

import { findUnlinkedPackages, listNativePackages } from './autolinking'

describe('listNativePackages', () => {
  const packageNames = listNativePackages(path.join(__dirname, '../..'))

  it('includes a package with native code', () => {
    expect(packageNames).toContain('react-native-vision-camera')
  })

  it('omits a JavaScript-only package', () => {
    expect(packageNames).not.toContain('react-native-paper')
  })
})

describe('findUnlinkedPackages', () => {
  it('names each package and platform that the configuration lacks', () => {
    const dependencies = {
      linked: { platforms: { android: {}, ios: {} } },
      partial: { platforms: { android: {}, ios: null } }
    }

    expect(findUnlinkedPackages(['linked', 'partial', 'absent'], { dependencies })).toEqual([
      'partial (ios)',
      'absent (android)',
      'absent (ios)'
    ])
  })
})
