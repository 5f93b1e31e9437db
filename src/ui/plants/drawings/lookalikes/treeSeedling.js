import { createDrawing } from '../../geometry/drawing'
import { createLitter } from '../../geometry/ground'
import { movePoint, ORIGIN, sampleArc } from '../../geometry/points'
import { createPolygons, createStalk, transformShapes } from '../../geometry/shapes'
import { STALKS } from '../../palette'

/** Draws a woody stem with an end bud, and a copy of `leaflets` for each of `nodes`. */
export function drawTreeSeedling(leaflets, stalkColors, { height, nodes }) {
  const leaves = nodes.flatMap(({ nodeHeight, angle, scale }) => {
    const node = [0, -nodeHeight]
    const position = movePoint(node, angle * 0.85, 110 * scale)
    return [
      createStalk([node, position], stalkColors, 3.6),
      ...transformShapes(leaflets, { position, angle, scale, foreshortening: 0.85 })
    ]
  })
  const [budBase, budTip] = [4 - height, -22 - height].map(y => [0, y])
  const bud = [...sampleArc(budBase, budTip, 0.26), ...sampleArc(budTip, budBase, 0.26)]
  return createDrawing([
    ...leaves,
    createStalk([ORIGIN, [1.5, -height / 2], [0, -height]], STALKS.woody, 12, 8),
    createPolygons([bud], STALKS.reddish.fill, STALKS.reddish.outline),
    ...createLitter(-80, 80, 5, 40)
  ])
}
