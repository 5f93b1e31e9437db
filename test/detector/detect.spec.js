import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import sharp from 'sharp'

import { computeIou } from '../../src/detection'
import { runScript, SCENE_DIRECTORY } from './runScript'

describe('npm run detect', () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'threeprong-detect-'))
  let run
  let results

  beforeAll(async () => {
    // The plant is off centre, so that a wrong rotation moves its box.
    const portrait = await sharp(path.join(SCENE_DIRECTORY, 'ginseng.jpg'))
      .extract({ left: 220, top: 320, width: 720, height: 960 })
      .toBuffer()
    const pipelinesByName = {
      'portrait.jpg': sharp(portrait),
      'nested/portrait.webp': sharp(portrait),
      'alpha.png': sharp(portrait).ensureAlpha(0.95),
      'grey.png': sharp(portrait).toColourspace('b-w'),
      'sixteen-bit.png': sharp(portrait).toColourspace('rgb16'),
      'exif.jpg': sharp(portrait).rotate(270).withMetadata({ orientation: 6 }),
      'landscape.jpg': sharp(portrait).rotate(270),
      'creeper.jpg': sharp(path.join(SCENE_DIRECTORY, 'virginia-creeper.jpg'))
    }
    fs.mkdirSync(path.join(directory, 'nested'))
    for (const [name, pipeline] of Object.entries(pipelinesByName)) {
      await pipeline.toFile(path.join(directory, name))
    }
    fs.writeFileSync(path.join(directory, 'broken.jpg'), 'not an image')
    fs.writeFileSync(path.join(directory, 'notes.txt'), 'not an image either')

    run = runScript('detect', '--json', path.join(directory, 'missing.jpg'), directory)
    const lines = run.stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line))
    results = Object.fromEntries(lines.map(line => [path.relative(directory, line.file), line]))
  })

  afterAll(() => fs.rmSync(directory, { recursive: true }))

  it('prints one JSON line for each readable image of a directory tree', () => {
    expect(Object.keys(results)).toHaveLength(8)
  })

  it.each(['nested/portrait.webp', 'alpha.png', 'sixteen-bit.png', 'exif.jpg'])(
    'finds the plant of the upright JPEG in %s',
    name => {
      const [expectedBox] = results['portrait.jpg'].boxes

      expect(computeIou(results[name].boxes[0], expectedBox)).toBeGreaterThan(0.8)
    }
  )

  it('reports the box of a landscape image in the coordinates of that image', () => {
    const { x, y, w, h } = results['portrait.jpg'].boxes[0]

    const expectedBox = { x: y, y: 1 - x - w, w: h, h: w }
    expect(computeIou(results['landscape.jpg'].boxes[0], expectedBox)).toBeGreaterThan(0.8)
  })

  it('scores a grey image', () => {
    expect(results['grey.png'].score).toBeGreaterThan(0)
  })

  it('prints a score but no box below the threshold', () => {
    expect(results['creeper.jpg'].score).toBeGreaterThan(0)
    expect(results['creeper.jpg'].boxes).toEqual([])
  })

  it('names each unreadable file and exits with status 1', () => {
    expect(run.stderr.match(/Cannot read \S+:/g)).toEqual([
      `Cannot read ${path.join(directory, 'missing.jpg')}:`,
      `Cannot read ${path.join(directory, 'broken.jpg')}:`
    ])
    expect(run.status).toBe(1)
  })

  it('prints its usage when it has no path', () => {
    expect(runScript('detect')).toMatchObject({ status: 1, stderr: expect.stringMatching('Usage') })
  })
})
