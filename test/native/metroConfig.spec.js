import metroConfig from '../../metro.config'
import { resolvePath } from './projectFiles'

const { assetExts, blockList } = metroConfig.resolver
const isBlocked = relativePath => blockList.some(pattern => pattern.test(resolvePath(relativePath)))

describe('the Metro configuration', () => {
  it('bundles the model as an asset', () => {
    expect(assetExts).toContain('tflite')
  })

  it.each(['server/target', 'training/.venv/a.js', 'build/release/a.js'])('blocks %s', path => {
    expect(isBlocked(path)).toBe(true)
  })

  it.each(['node_modules/a/build/index.js', 'src/App.jsx', 'servers.js'])('allows %s', path => {
    expect(isBlocked(path)).toBe(false)
  })
})
