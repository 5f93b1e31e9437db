import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'

import { runScript, SCENE_DIRECTORY } from './runScript'

// The "mislabelled" split calls the ginseng scene a look-alike, and the creeper scene ginseng.
const MANIFEST = `file,split,category,species,group,tags
ginseng.jpg,test,ginseng,Panax quinquefolius,a,berries
virginia-creeper.jpg,test,lookalike,Parthenocissus quinquefolia,b,
forest-floor.jpg,test,forest_floor,,c,
virginia-creeper.jpg,mislabelled,ginseng,Panax quinquefolius,a,
ginseng.jpg,mislabelled,lookalike,Carya,b,
forest-floor.jpg,mislabelled,forest_floor,,c,
`
const BOXES = {
  images: [{ id: 1, file_name: 'ginseng.jpg', width: 960, height: 1280 }],
  annotations: [{ image_id: 1, bbox: [273, 384, 455, 422] }]
}

describe('npm run evaluate', () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'threeprong-evaluate-'))

  beforeAll(() => {
    fs.cpSync(SCENE_DIRECTORY, directory, { recursive: true })
    fs.writeFileSync(path.join(directory, 'manifest.csv'), MANIFEST)
    fs.writeFileSync(path.join(directory, 'boxes.json'), JSON.stringify(BOXES))
  })

  afterAll(() => fs.rmSync(directory, { recursive: true }))

  it('prints counts and succeeds when the floors are met', () => {
    const { status, stdout } = runScript('evaluate', directory)

    expect(stdout).toMatch(/^Recall +100\.0% +1\/1 /m)
    expect(stdout).toMatch(/^Look-alikes flagged +0\.0% +0\/1 /m)
    expect(status).toBe(0)
  })

  it('fails and names the metrics when floors are missed', () => {
    const { status, stderr } = runScript('evaluate', directory, '--split', 'mislabelled')

    expect(stderr).toContain('Missed the release floor of: Recall, Look-alikes flagged')
    expect(status).toBe(1)
  })

  it('adds the robustness, berry, distance and sweep figures with --full', () => {
    const { stdout } = runScript('evaluate', directory, '--full')

    expect(stdout).toMatch(/^Recall, screen crop +100\.0% /m)
    expect(stdout).toMatch(/^Look-alikes flagged, berries pasted +0\.0% /m)
    expect(stdout).toMatch(/^Distant recall at 2% +\S+ +[01]\/1 /m)
    expect(stdout).toMatch(/^Sweeps over ginseng that chime +100\.0% /m)
  })

  it('rejects a split that has no photos', () => {
    const { status, stderr } = runScript('evaluate', directory, '--split', 'missing')

    expect(stderr).toContain('Split "missing"')
    expect(status).toBe(1)
  })
})
