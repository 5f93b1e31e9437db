import { createDrawing } from '../../geometry/drawing'
import { createLeaflets, createPetiole, pairLeaflet } from '../../geometry/leaf'
import { FOLIAGE } from '../../palette'
import { drawTreeSeedling } from './treeSeedling'

const COLORS = FOLIAGE.ginseng

// Long and narrow, tapering to a nearly stalkless base, with many parallel veins.
const FORM = {
  // prettier-ignore
  profile: [[0.2, 0.12], [0.66, 0.33], [1, 0.56], [0.72, 0.76], [0.2, 0.9]],
  width: 0.36,
  teeth: { count: 28, depth: 0.011, start: 0.2, end: 0.92 },
  veins: { count: 13, sweep: 0.13 }
}

const createPalmateLeaflets = () =>
  createLeaflets(FORM, COLORS, [
    ...pairLeaflet({ angle: 108, length: 76, stalkLength: 1 }),
    ...pairLeaflet({ angle: 52, length: 100, stalkLength: 1 }),
    { length: 112, stalkLength: 2 }
  ])

const OPPOSITE_NODES = [
  ...pairLeaflet({ nodeHeight: 84, angle: 84, scale: 0.76 }),
  ...pairLeaflet({ nodeHeight: 178, angle: 52, scale: 0.68 })
]

export const BUCKEYE_DRAWINGS = {
  buckeyeLeaf: () => createDrawing([createPetiole(COLORS.stalk, 78), ...createPalmateLeaflets()]),
  buckeyeStem: () =>
    drawTreeSeedling(createPalmateLeaflets(), COLORS.stalk, { height: 186, nodes: OPPOSITE_NODES })
}
