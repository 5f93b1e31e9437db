import { findDevelopmentSources } from './bundleSources'

describe('findDevelopmentSources', () => {
  it.each(['dev/services/camera.jsx', 'test/support/fakes.js', 'src/geo/haversine.spec.js'])(
    'reports %s',
    source => {
      expect(findDevelopmentSources([`/app/${source}`], '/app')).toEqual([source])
    }
  )

  it('accepts app sources, packages and a checkout below a directory named dev', () => {
    const sources = ['__prelude__', '/dev/app/src/device.js', '/dev/app/node_modules/a/dev/b.js']

    expect(findDevelopmentSources(sources, '/dev/app')).toEqual([])
  })
})
