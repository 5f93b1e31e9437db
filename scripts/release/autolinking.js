import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

/** Returns the dependencies in `root`'s package.json that ship an Android project or a podspec. */
export function listNativePackages(root) {
  const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'))
  const hasNativeCode = name =>
    readdirSync(path.join(root, 'node_modules', name)).some(
      entry => entry === 'android' || entry.endsWith('.podspec')
    )
  return Object.keys(dependencies).filter(name => name !== 'react-native' && hasNativeCode(name))
}

/** `config` is the output of `react-native config`. */
export function findUnlinkedPackages(packageNames, config) {
  return packageNames.flatMap(name =>
    ['android', 'ios']
      .filter(platform => !config.dependencies[name]?.platforms[platform])
      .map(platform => `${name} (${platform})`)
  )
}
