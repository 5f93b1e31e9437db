// Writes assets/notices.json: the license of every package that ships in the app. It reads the
// bundles' source maps, so run `npm run check:release` first.
import fs from 'node:fs'
import path from 'node:path'

import { dependencies } from '../package.json'

const ROOT_DIRECTORY = path.join(__dirname, '..')
const LICENSE_FILE_PATTERN = /^(licen[cs]e|TypoPRO-Roboto\.txt)/i
const PACKAGE_PATH_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'))
}

function listBundledDirectories(platform) {
  const mapPath = path.join(ROOT_DIRECTORY, 'build/release', platform, 'index.bundle.map')
  return readJson(mapPath).sources.flatMap(source => source.match(PACKAGE_PATH_PATTERN)?.[0] ?? [])
}

function readNotice(directory) {
  const { name, version, license } = readJson(path.join(directory, 'package.json'))
  const fileName = fs.readdirSync(directory).find(entry => LICENSE_FILE_PATTERN.test(entry))
  const text = fileName
    ? fs.readFileSync(path.join(directory, fileName), 'utf8')
    : `${name} is published under the ${license} license.`
  // License files are wrapped for 80 columns; a phone needs paragraphs that it can wrap itself.
  const paragraphs = text.trim().split(/\s*\n\s*\n\s*/)
  return {
    name,
    version,
    license,
    text: paragraphs.map(lines => lines.replace(/\s+/g, ' ')).join('\n\n')
  }
}

const directories = new Set([
  ...Object.keys(dependencies).map(name => path.join(ROOT_DIRECTORY, 'node_modules', name)),
  ...listBundledDirectories('android'),
  ...listBundledDirectories('ios')
])
const notices = new Map(
  [...directories]
    .sort()
    .map(readNotice)
    .map(notice => [notice.name, notice])
)
const sortedNotices = [...notices.keys()].sort().map(name => notices.get(name))
fs.writeFileSync(
  path.join(ROOT_DIRECTORY, 'assets/notices.json'),
  `${JSON.stringify(sortedNotices, null, 2)}\n`
)
