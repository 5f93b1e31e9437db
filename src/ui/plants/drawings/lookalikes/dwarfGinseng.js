import { createDrawing } from '../../geometry/drawing'
import { createLeaflets, createPetiole, pairLeaflet } from '../../geometry/leaf'
import { createRange, movePoint, ORIGIN, sampleArc } from '../../geometry/points'
import {
  createLines,
  createPolygons,
  createStalk,
  LINE_WIDTHS,
  sampleEllipse
} from '../../geometry/shapes'
import { FOLIAGE, ROOT } from '../../palette'

const COLORS = FOLIAGE.deepOnRed

// Narrow, blunt and stalkless.
const FORM = {
  // prettier-ignore
  profile: [[0.3, 0.12], [0.75, 0.35], [1, 0.6], [0.84, 0.8], [0.42, 0.95]],
  width: 0.27,
  teeth: { count: 15, depth: 0.016, start: 0.25, end: 0.94 },
  veins: { count: 7, sweep: 0.15 }
}

const LEAFLETS = [
  ...pairLeaflet({ angle: 112, length: 40 }),
  ...pairLeaflet({ angle: 54, length: 84 }),
  { length: 100 }
]

function drawRoot() {
  const rootlets = createRange(7).map(index => {
    const angle = 120 + index * 20
    const start = movePoint(ORIGIN, angle, 24)
    return sampleArc(start, movePoint(start, (angle + 180) / 2, 24 + (index % 3) * 9), 0.1)
  })
  const rings = [-12, -2, 9].map(y => sampleArc([-18, y], [6 + y / 2, y + 1], 0.1))
  // prettier-ignore
  const stem = [[0, -22], [3, -56], [0, -96]]
  return createDrawing([
    createLines(rootlets, ROOT.scar, LINE_WIDTHS.outline),
    createStalk(stem, COLORS.stalk, 4),
    createPolygons([sampleEllipse(ORIGIN, 26, 25, 40)], ROOT.fill, ROOT.outline),
    createPolygons([sampleEllipse(ORIGIN, 26, 25, 40).slice(0, 16)], ROOT.shade),
    createLines(rings, ROOT.outline, LINE_WIDTHS.hair)
  ])
}

export const DWARF_GINSENG_DRAWINGS = {
  dwarfGinsengLeaf: () =>
    createDrawing([
      createPetiole(COLORS.stalk, 72, 2.8),
      ...createLeaflets(FORM, COLORS, LEAFLETS)
    ]),
  dwarfGinsengRoot: drawRoot
}
