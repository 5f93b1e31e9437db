import { createDrawing } from '../../geometry/drawing'
import { createBerry } from '../../geometry/fruit'
import { createLeaflets, createPetiole, pairLeaflet } from '../../geometry/leaf'
import { createRange, getNoise, ORIGIN } from '../../geometry/points'
import { createStalk } from '../../geometry/shapes'
import { FOLIAGE, FRUIT } from '../../palette'

const COLORS = FOLIAGE.light

// Toothless, with the side veins joined by a vein that runs just inside the margin.
const FORM = {
  // prettier-ignore
  profile: [[0.42, 0.1], [0.9, 0.3], [1, 0.48], [0.68, 0.72], [0.18, 0.9]],
  width: 0.58,
  veins: { count: 7, reach: 0.85 },
  hasMarginalVein: true
}

const BERRIES_PER_ROW = [2, 3, 4, 4, 4, 4, 3]

function drawFruit() {
  const berries = BERRIES_PER_ROW.flatMap((count, rowIndex) =>
    createRange(count)
      .map(index => index - (count - 1) / 2)
      .sort((a, b) => Math.abs(b) - Math.abs(a))
      .flatMap(column => {
        const seed = rowIndex * 7 + column
        const x = column * 15 + (rowIndex % 2 === 0 ? -2.5 : 2.5) + getNoise(seed)
        const y = -92 + rowIndex * 14 + 2 * getNoise(seed + 3)
        return createBerry([x, y], 10, FRUIT.scarlet)
      })
  )
  return createDrawing([createStalk([[3, 76], [2, 36], ORIGIN], COLORS.stalk, 10, 9), ...berries])
}

export const JACK_IN_THE_PULPIT_DRAWINGS = {
  jackInThePulpitLeaf: () =>
    createDrawing([
      createPetiole(COLORS.stalk, 80, 6),
      ...createLeaflets(FORM, COLORS, [...pairLeaflet({ angle: 88, length: 96 }), { length: 100 }])
    ]),
  jackInThePulpitFruit: drawFruit
}
