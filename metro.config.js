const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')

// Large trees that hold no app source.
const BLOCKED_DIRECTORIES = [
  'android',
  'build',
  'coverage',
  'dev/.data',
  'ios',
  'server',
  'training',
  'vendor'
]

/** Returns a pattern for `directory` and its contents, with either path separator. */
function createDirectoryPattern(directory) {
  const source = `${__dirname}/${directory}`
    .split(/[\\/]/)
    .map(segment => segment.replace(/[$()*+.?[\]^{|}]/g, '\\$&'))
    .join('[\\\\/]')
  return new RegExp(`^${source}([\\\\/]|$)`)
}

const defaultConfig = getDefaultConfig(__dirname)

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    assetExts: [...defaultConfig.resolver.assetExts, 'tflite'],
    blockList: [
      defaultConfig.resolver.blockList,
      ...BLOCKED_DIRECTORIES.map(createDirectoryPattern)
    ]
  }
})
