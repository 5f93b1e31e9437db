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
