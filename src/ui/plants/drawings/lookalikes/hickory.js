import { createDrawing } from '../../geometry/drawing'
import { createLeaflets, createPetiole, pairLeaflet } from '../../geometry/leaf'
import { ORIGIN } from '../../geometry/points'
import { createStalk } from '../../geometry/shapes'
import { FOLIAGE } from '../../palette'
import { drawTreeSeedling } from './treeSeedling'

const COLORS = FOLIAGE.light

const FORM = {
  // prettier-ignore
  profile: [[0.34, 0.1], [0.76, 0.3], [1, 0.54], [0.74, 0.75], [0.22, 0.89]],
  width: 0.42,
  teeth: { count: 24, depth: 0.014, start: 0.12, end: 0.9 },
  veins: { count: 10, sweep: 0.14 }
}

// Pinnate: the small pair sits well below the three large leaflets.
const createPinnateLeaflets = () => [
  createStalk([ORIGIN, [0, -52]], COLORS.stalk, 2.8, 2.6),
  ...createLeaflets(FORM, COLORS, [
    ...pairLeaflet({ angle: 80, length: 58, stalkLength: 1 }),
    ...pairLeaflet({ angle: 62, length: 92, stalkLength: 1, position: [0, -50] }),
    { length: 104, stalkLength: 8, position: [0, -50] }
  ])
]

const ALTERNATE_NODES = [
  { nodeHeight: 76, angle: -80, scale: 0.66 },
  { nodeHeight: 126, angle: 72, scale: 0.7 },
  { nodeHeight: 180, angle: -36, scale: 0.6 }
]

export const HICKORY_DRAWINGS = {
  hickoryLeaf: () => createDrawing([createPetiole(COLORS.stalk, 46), ...createPinnateLeaflets()]),
  hickoryStem: () =>
    drawTreeSeedling(createPinnateLeaflets(), COLORS.stalk, { height: 196, nodes: ALTERNATE_NODES })
}
