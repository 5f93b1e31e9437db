import { ROOT, STALKS } from '../palette'
import {
  createLocator,
  createRange,
  getNoise,
  interpolateNumber,
  movePoint,
  sampleArc,
  sampleSpline
} from './points'
import {
  createLines,
  createPolygons,
  createStalk,
  LINE_WIDTHS,
  sampleEllipse,
  sampleTube,
  transformShapes
} from './shapes'

const NECK_WIDTH = 11
const SCAR_SPACING = 8.5

// A quarter circle over the first ninth of the length rounds the top of a root.
const getShoulderScale = t => Math.sqrt(1 - Math.max(0.98 - t * 9, 0) ** 2)

function createRootlets(locatePoint, count) {
  const rootlets = createRange(count).map(index => {
    const { point, angle } = locatePoint(0.35 + (0.62 * index) / count)
    const side = index % 2 === 0 ? 1 : -1
    const length = 12 + 4 * getNoise(index + count)
    const bendPoint = movePoint(point, angle + side * 62, length)
    return sampleSpline([point, bendPoint, movePoint(bendPoint, angle + side * 24, length)], 4)
  })
  return createLines(rootlets, ROOT.scar, LINE_WIDTHS.outline)
}

/** Creates a fleshy, ringed root along `controlPoints` that tapers from `width` to a thread. */
function createRootBranch(controlPoints, width, { ringCount, rootletCount }) {
  const centerline = sampleSpline(controlPoints)
  const locatePoint = createLocator(centerline)
  const getWidth = t => 0.8 + width * getShoulderScale(t) * (1 - t) ** 1.1

  const rings = createRange(ringCount).map(index => {
    const t = interpolateNumber(0.05, 0.6, (index + 0.25 * getNoise(index)) / ringCount)
    const { point, angle } = locatePoint(t)
    const side = index % 2 === 0 ? 1 : -1
    const edge = movePoint(point, angle + side * 90, getWidth(t) / 2)
    const end = movePoint(point, angle - side * 90, getWidth(t) * (0.2 + 0.15 * getNoise(t)))
    return sampleArc(edge, end, side * 0.09, 4)
  })
  const outline = sampleTube(centerline, getWidth, 140)
  return [
    createRootlets(locatePoint, rootletCount),
    createPolygons([outline], ROOT.fill, ROOT.outline),
    createPolygons(
      [[...outline.slice(0, outline.length / 2), ...[...centerline].reverse()]],
      ROOT.shade
    ),
    createLines(rings, ROOT.outline, LINE_WIDTHS.hair)
  ]
}

/** Returns the center of a stem scar on a neck that rises from the origin; 0 is the oldest. */
export const getScarPosition = index => [index % 2 === 0 ? -5 : 5, -7 - index * SCAR_SPACING]

export const getNeckHeight = scarCount => 6 + scarCount * SCAR_SPACING

/** Creates the neck (rhizome) above the origin, with its scars and next year's bud. */
function createNeck(scarCount) {
  const height = getNeckHeight(scarCount)
  const scars = createRange(scarCount).flatMap(index => {
    const scar = [
      createPolygons([sampleEllipse([0, 1.2], 5.6, 4.2, 32)], ROOT.fill, ROOT.outline),
      createPolygons([sampleEllipse([0, -0.4], 4.4, 1.9, 32)], ROOT.scar, ROOT.outline)
    ]
    const position = getScarPosition(index)
    return transformShapes(scar, { position, angle: Math.sign(position[0]) * 42 })
  })
  const centerline = createRange(scarCount).map(index => {
    const [x, y] = getScarPosition(index)
    return [x * 0.16, y + 2]
  })
  const wrinkles = centerline.flatMap(([x, y]) =>
    [0, 2.5].map(offset => sampleArc([x - 4.6, y + offset], [x + 4.6, y + offset], 0.1))
  )
  const [budBase, budTip] = [movePoint([0, -height], 235, 3), movePoint([0, -height], -42, 13)]
  const bud = [...sampleArc(budBase, budTip, 0.24), ...sampleArc(budTip, budBase, 0.24)]
  return [
    createPolygons([bud], ROOT.bud, STALKS.green.outline),
    createStalk([[0, 6], ...centerline, [0, -height]], ROOT, NECK_WIDTH, NECK_WIDTH * 0.85),
    createLines(wrinkles, ROOT.outline, LINE_WIDTHS.hair),
    ...scars
  ]
}

/** Creates ginseng's forked taproot below the origin, with a neck of `scarCount` scars above it. */
export function createTaproot(scarCount) {
  // prettier-ignore
  const [mainRoot, fork] = [
    [[0, 0], [1, 30], [-5, 66], [-18, 102], [-20, 134], [-32, 162]],
    [[0, 44], [14, 72], [32, 96], [39, 124], [54, 144]]
  ]
  return [
    ...createNeck(scarCount),
    ...createRootBranch(fork, 15, { ringCount: 6, rootletCount: 4 }),
    ...createRootBranch(mainRoot, 35, { ringCount: 15, rootletCount: 6 })
  ]
}
