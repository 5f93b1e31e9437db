import { createDrawing } from '../../geometry/drawing'
import { createRange, movePoint, sampleSpline } from '../../geometry/points'
import {
  createLines,
  createPolygons,
  createStalk,
  LINE_WIDTHS,
  sampleEllipse
} from '../../geometry/shapes'
import { COLORS, FOLIAGE, STALKS } from '../../palette'
import { createFruitingPlant } from './figureParts'

function createTree([x, y], height) {
  const crownCenter = [x, y - height * 0.72]
  const crown = createRange(72).map(index => {
    const scallop = Math.abs(Math.sin((index * Math.PI) / 8))
    return movePoint(crownCenter, index * 5, height * (0.29 + 0.045 * scallop))
  })
  const { fill, outline, shade } = FOLIAGE.deep.blade
  return [
    createStalk([[x, y + 3], crownCenter], STALKS.woody, height * 0.07),
    createPolygons([crown], fill, outline),
    createPolygons([crown.slice(8, 45)], shade)
  ]
}

export function drawSlopeAspect() {
  // prettier-ignore
  const [shadedSide, sunnySide] = [
    [[-230, 0], [-160, -18], [-80, -54], [-10, -88], [40, -98]],
    [[40, -98], [90, -86], [160, -42], [230, 0]]
  ]
  const createHillside = (points, fill) =>
    createPolygons([[...sampleSpline(points), [points.at(-1)[0], 12], [points[0][0], 12]]], fill)
  const sunCenter = [192, -176]
  const rays = createRange(12).map(index =>
    [23, 32].map(radius => movePoint(sunCenter, index * 30, radius))
  )
  const shapes = [
    ...createTree([-202, -6], 108),
    ...createTree([-156, -19], 150),
    ...createTree([-44, -70], 136),
    ...createTree([14, -93], 100),
    ...createTree([120, -68], 60),
    createHillside(sunnySide, COLORS.sunnySlope),
    createHillside(shadedSide, COLORS.shadedSlope),
    ...createFruitingPlant({ position: [-100, -43], scale: 0.16 }),
    createPolygons([sampleEllipse(sunCenter, 17)], COLORS.sun),
    createLines(rays, COLORS.sun, LINE_WIDTHS.midrib)
  ]
  return createDrawing(shapes, {
    aspectRatio: 1.7,
    bounds: { left: -234, top: -220, right: 234, bottom: 50 },
    callouts: [
      { name: 'shadedSide', anchor: 'middle', label: [-96, 34] },
      { name: 'sunnySide', anchor: 'middle', label: [134, 34] }
    ]
  })
}
