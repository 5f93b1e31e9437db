import { XMLParser } from 'fast-xml-parser'
import { readFileSync } from 'node:fs'
import path from 'node:path'

import { FONT_FAMILIES } from '../../src/styles/typography'

// typography.js imports Platform, which does not load in Jest's node project.
jest.mock('react-native', () => ({ Platform: { select: () => undefined } }))

export const FONT_DIRECTORY = 'node_modules/@typopro/web-roboto'
export const FONT_FILE_NAMES = Object.values(FONT_FAMILIES)
  .map(family => `${family}.ttf`)
  .sort()

export const resolvePath = (...segments) => path.join(__dirname, '../..', ...segments)

export const readText = relativePath => readFileSync(resolvePath(relativePath), 'utf8')

/** Attributes become properties, without their namespace prefix. */
export function readXml(relativePath) {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true }
  return new XMLParser(options).parse(readText(relativePath))
}
