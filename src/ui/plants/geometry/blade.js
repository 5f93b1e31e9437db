import { addTeeth, sampleMargin } from './margin'
import { createRange, interpolateNumber, interpolatePoint, ORIGIN, sampleArc } from './points'
import { createLines, createPolygons, LINE_WIDTHS, mapPoints } from './shapes'

const mirrorPoints = points => points.map(([x, y]) => [-x, y])

function getMarginPointAt(margin, y) {
  const endIndex = margin.findIndex(point => point[1] < y)
  const [start, end] = [margin[endIndex - 1], margin[endIndex]]
  return interpolatePoint(start, end, (y - start[1]) / (end[1] - start[1]))
}

/** Samples the lateral veins of one half of a blade, and the shaded band under each vein. */
function sampleVeins(margin, length, { count, sweep = 0.2, reach = 0.88 }, stagger) {
  const segments = createRange(count).map(index => {
    const startFraction = interpolateNumber(0.07, 0.8, (index + stagger) / count)
    const endFraction = startFraction + sweep * (1 - 0.65 * startFraction)
    const [x, y] = getMarginPointAt(margin, -endFraction * length)
    return [
      [0, -startFraction * length],
      [x * reach, y]
    ]
  })
  return {
    lines: segments.map(([start, end]) => sampleArc(start, end, 0.07, 4)),
    bands: segments.map(([start, end]) => [
      ...sampleArc(start, end, 0.07, 4),
      ...sampleArc(end, [0, start[1] + (length * 0.3) / count], -0.11, 4)
    ])
  }
}

function sampleHalf({ width, teeth, veins }, profile, length, seed, stagger) {
  const margin = sampleMargin(profile, length, width * length)
  return {
    edge: teeth ? addTeeth(margin, { ...teeth, depth: teeth.depth * length }, seed) : margin,
    ...sampleVeins(margin, length, veins, stagger),
    marginalVein: margin.map(point => interpolatePoint([0, -length / 2], point, 0.88))
  }
}

/**
 * Creates a leaflet's blade, with its base at the origin and its tip `length` units up.
 *
 * `form` is `{ profile, leftProfile?, width, teeth?, veins, hasMarginalVein? }`, where `width` and
 * `teeth.depth` are fractions of `length`. `bend` moves the tip sideways by a fraction of `length`.
 */
export function createBlade(form, { length, colors, bend = 0, seed = 0 }) {
  const right = sampleHalf(form, form.profile, length, seed, 0)
  const left = sampleHalf(form, form.leftProfile ?? form.profile, length, seed + 50, 0.3)
  const joinHalves = (leftPolylines, rightPolylines) => [
    ...leftPolylines.map(mirrorPoints),
    ...rightPolylines
  ]
  const getVeins = half => (form.hasMarginalVein ? [...half.lines, half.marginalVein] : half.lines)

  const outline = [...right.edge, ...mirrorPoints(left.edge).reverse()]
  const midrib = sampleArc(ORIGIN, [0, -length * 0.96], 0, 10)
  const shapes = [
    createPolygons([outline], colors.fill, colors.outline),
    createPolygons([[...right.edge, ...[...midrib].reverse()]], colors.shade),
    createPolygons(joinHalves(left.bands, right.bands), colors.shade),
    createLines(joinHalves(getVeins(left), getVeins(right)), colors.vein, LINE_WIDTHS.hair),
    createLines([midrib], colors.vein, LINE_WIDTHS.midrib)
  ].map(shape => ({ ...shape, bladeLength: length }))
  return mapPoints(shapes, ([x, y]) => [x + (bend * y ** 2) / length, y])
}
