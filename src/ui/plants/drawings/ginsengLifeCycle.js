import { createDrawing } from '../geometry/drawing'
import { createLitter, createSoil } from '../geometry/ground'
import { createTaproot } from '../geometry/root'
import { createStalk, transformShapes } from '../geometry/shapes'
import { FOLIAGE, FRUIT, STALKS } from '../palette'
import { createJuvenileLeaflets } from './ginsengParts'
import { createBerryHead, createFlowerHead, createStandingPlant } from './standingPlant'

// Stages and months share one scale, so that their sizes can be compared.
const BOUNDS = { left: -222, top: -410, right: 222, bottom: 34 }

function drawPlantOnSoil(options) {
  const shapes = [...createSoil(150, 30), ...createStandingPlant({ height: 190, ...options })]
  return createDrawing(shapes, { bounds: BOUNDS })
}

function drawDormantPlant() {
  // prettier-ignore
  const witheredStem = [[0, 12], [4, -46], [24, -84], [70, -74], [118, -30]]
  return createDrawing([
    ...createSoil(150, 200),
    createStalk(witheredStem, STALKS.withered, 6, 3),
    ...transformShapes(createTaproot(4), { position: [0, 50], scale: 0.85 }),
    ...createLitter(-140, 140, 7, 48)
  ])
}

export const GINSENG_LIFE_CYCLE_DRAWINGS = {
  seedlingStage: () =>
    drawPlantOnSoil({
      prongCount: 1,
      height: 84,
      leaflets: createJuvenileLeaflets(FOLIAGE.ginseng),
      leafScale: 0.9
    }),
  twoProngStage: () => drawPlantOnSoil({ prongCount: 2, height: 140, leafScale: 0.85 }),
  threeProngStage: () =>
    drawPlantOnSoil({ height: 175, leafScale: 0.92, createHead: createBerryHead(FRUIT.red, 9) }),
  fourProngStage: () =>
    drawPlantOnSoil({ prongCount: 4, height: 210, createHead: createBerryHead(FRUIT.red, 20) }),

  unfurlingPlant: () => drawPlantOnSoil({ height: 150, leafScale: 0.62, colors: FOLIAGE.spring }),
  floweringPlant: () => drawPlantOnSoil({ createHead: createFlowerHead }),
  greenBerryPlant: () => drawPlantOnSoil({ createHead: createBerryHead(FRUIT.green, 16) }),
  redBerryPlant: () =>
    drawPlantOnSoil({ colors: FOLIAGE.fading, createHead: createBerryHead(FRUIT.red, 16) }),
  yellowPlant: () => drawPlantOnSoil({ colors: FOLIAGE.autumn }),
  dormantPlant: drawDormantPlant
}
