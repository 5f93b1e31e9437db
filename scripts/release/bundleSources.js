import path from 'node:path'

const DEVELOPMENT_PATH = /^(dev|test)[\\/]|^(?!node_modules).*\.spec\.jsx?$/

/** Returns the source map `sources` that are in `root`'s dev/ or test/, or are spec files. */
export function findDevelopmentSources(sources, root) {
  return sources
    .map(source => path.relative(root, path.resolve(root, source)))
    .filter(source => DEVELOPMENT_PATH.test(source))
}
