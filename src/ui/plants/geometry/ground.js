import { COLORS } from '../palette'
import { createRange, getNoise, interpolateNumber, sampleArc, sampleSpline } from './points'
import { createLines, createPolygons, LINE_WIDTHS, transformShapes } from './shapes'

/** Creates a cutaway of the soil: its surface is y = 0, from -halfWidth to halfWidth. */
export function createSoil(halfWidth, depth) {
  const surface = [
    [-halfWidth, 0],
    [halfWidth, 0]
  ]
  // prettier-ignore
  const profile = [[1, 0], [0.93, 0.5], [0.62, 0.9], [0, 1], [-0.62, 0.9], [-0.93, 0.5], [-1, 0]]
  const outline = sampleSpline(profile.map(([x, y]) => [x * halfWidth, y * depth]))
  return [
    createPolygons([outline], COLORS.soil),
    createLines([surface], COLORS.soilLine, LINE_WIDTHS.midrib)
  ]
}

/** Creates `count` fallen leaves, each `length` long, lying on y = 0 from `startX` to `endX`. */
export function createLitter(startX, endX, count, length) {
  const [base, tip] = [length / 2, -length / 2].map(y => [0, y])
  const outline = [...sampleArc(base, tip, 0.17), ...sampleArc(tip, base, 0.17)]

  return createRange(count).flatMap(index => {
    const fallenLeaf = [
      createPolygons([outline], COLORS.litter[index % COLORS.litter.length], COLORS.litterOutline),
      createLines([[[0, length * 0.62], tip]], COLORS.litterOutline, LINE_WIDTHS.hair)
    ]
    const x = interpolateNumber(startX, endX, (index + 0.5) / count)
    return transformShapes(fallenLeaf, {
      position: [x, -length * (0.14 + 0.05 * getNoise(x + 1))],
      angle: (index % 2 === 0 ? 90 : -90) + 18 * getNoise(x)
    })
  })
}
