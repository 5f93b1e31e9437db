import { createDrawing } from '../geometry/drawing'
import { createPetiole } from '../geometry/leaf'
import { ORIGIN } from '../geometry/points'
import { FOLIAGE } from '../palette'
import {
  createJuvenileLeaflets,
  createMatureLeaflets,
  createRipeBerries,
  createWhorl
} from './ginsengParts'

const COLORS = FOLIAGE.ginseng

const createMatureWhorl = options =>
  createWhorl(createMatureLeaflets(COLORS), COLORS.stalk, options)

const drawLeaf = leaflets => createDrawing([createPetiole(COLORS.stalk, 72), ...leaflets])

function drawTwoProngPlant() {
  const whorl = createMatureWhorl({ prongCount: 2, petioleLength: 60, startAngle: 45 })
  return createDrawing([...whorl, ...createRipeBerries(ORIGIN, 6, 3)])
}

function drawThreeProngPlant() {
  const whorl = createMatureWhorl({ prongCount: 3, petioleLength: 76 })
  return createDrawing([...whorl, ...createRipeBerries(ORIGIN, 6.5)])
}

function drawFourProngPlant() {
  const whorl = createMatureWhorl({ prongCount: 4, petioleLength: 104, startAngle: 45 })
  return createDrawing([...whorl, ...createRipeBerries(ORIGIN, 7, 17)])
}

export const GINSENG_FROM_ABOVE_DRAWINGS = {
  ginsengLeaf: () => drawLeaf(createMatureLeaflets(COLORS)),
  ginsengFromAbove: drawThreeProngPlant,
  oneProng: () => drawLeaf(createJuvenileLeaflets(COLORS)),
  twoProng: drawTwoProngPlant,
  threeProng: drawThreeProngPlant,
  fourProng: drawFourProngPlant
}
