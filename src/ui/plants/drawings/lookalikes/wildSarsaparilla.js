import { createDrawing } from '../../geometry/drawing'
import { createBerry, createUmbel } from '../../geometry/fruit'
import { createLitter } from '../../geometry/ground'
import { createLeaflets, pairLeaflet } from '../../geometry/leaf'
import { movePoint, ORIGIN } from '../../geometry/points'
import { createStalk, transformShapes } from '../../geometry/shapes'
import { FOLIAGE, FRUIT } from '../../palette'
import { createWhorl } from '../ginsengParts'

const COLORS = FOLIAGE.light

const FORM = {
  // prettier-ignore
  profile: [[0.5, 0.09], [0.92, 0.3], [1, 0.5], [0.72, 0.73], [0.2, 0.88]],
  width: 0.52,
  teeth: { count: 20, depth: 0.016, start: 0.12, end: 0.88 },
  veins: { count: 6 }
}

/** Creates one leaf from above: three pinnate divisions, each with two pairs and an end leaflet. */
function createLeaf() {
  const division = [
    createStalk([ORIGIN, [0, -62]], COLORS.stalk, 4),
    ...createLeaflets(FORM, COLORS, [
      ...pairLeaflet({ angle: 76, length: 72, stalkLength: 4 }),
      ...pairLeaflet({ angle: 66, length: 74, stalkLength: 2, position: [0, -60] }),
      { length: 84, stalkLength: 22, position: [0, -60] }
    ])
  ]
  return createWhorl(division, COLORS.stalk, { prongCount: 3, petioleLength: 66 })
}

function drawFruitingPlant() {
  const forkPoint = [58, -70]
  const umbels = [-48, 8, 62].flatMap(angle => {
    const center = movePoint(forkPoint, angle, 46)
    return [
      createStalk([forkPoint, center], COLORS.stalk, 2.6),
      ...createUmbel(center, {
        count: 12,
        radius: 19,
        stalkColors: COLORS.stalk,
        createTip: tip => createBerry(tip, 4.8, FRUIT.purple)
      })
    ]
  })
  const leafCenter = [-14, -232]
  return createDrawing([
    createStalk([ORIGIN, [-14, -110], leafCenter], COLORS.stalk, 6),
    ...transformShapes(createLeaf(), { position: leafCenter, scale: 0.8, foreshortening: 0.5 }),
    createStalk([[6, 0], [36, -30], forkPoint], COLORS.stalk, 4.4),
    ...umbels,
    ...createLitter(-80, 90, 5, 42)
  ])
}

export const WILD_SARSAPARILLA_DRAWINGS = {
  wildSarsaparillaLeaf: () => createDrawing(createLeaf()),
  wildSarsaparillaPlant: drawFruitingPlant
}
