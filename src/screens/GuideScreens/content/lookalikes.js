/**
 * The look-alikes by id. Their text is in lookalikes.json, and `${id}Leaf` names each leaf drawing.
 *
 * - `traits`: the rows of the comparison with ginseng.
 * - `detailDrawings`: [ginseng's drawing, the look-alike's] for the stem, root or fruit.
 * - `isSeedlingLookalike`: it has three leaflets, so it is shown beside a ginseng seedling.
 * - `isUntested`: the detector's test split has no photo of it growing in place.
 */
export const LOOKALIKES = {
  virginiaCreeper: {
    traits: ['leaflets', 'stalks', 'edge', 'stem', 'berries'],
    detailDrawings: ['ginsengStem', 'virginiaCreeperVine'],
    hazard: 'poisonous'
  },
  wildSarsaparilla: {
    traits: ['leaflets', 'leaves', 'edge', 'berries'],
    detailDrawings: ['ginsengStem', 'wildSarsaparillaPlant'],
    ginsengDrawing: 'ginsengFromAbove',
    isUntested: true
  },
  dwarfGinseng: {
    traits: ['leaflets', 'stalks', 'height', 'berries', 'root'],
    detailDrawings: ['ginsengRoot', 'dwarfGinsengRoot'],
    isUntested: true
  },
  redBaneberry: {
    traits: ['leaflets', 'edge', 'leaves', 'berries'],
    detailDrawings: ['ginsengBerries', 'redBaneberryFruit'],
    hazard: 'poisonous',
    isUntested: true
  },
  poisonIvy: {
    traits: ['youngLeaflets', 'edge', 'leaves', 'stem', 'berries'],
    detailDrawings: ['ginsengStem', 'poisonIvyStem'],
    isSeedlingLookalike: true,
    hazard: 'rash'
  },
  jackInThePulpit: {
    traits: ['youngLeaflets', 'edge', 'leaves', 'berries'],
    detailDrawings: ['ginsengBerries', 'jackInThePulpitFruit'],
    isSeedlingLookalike: true,
    hazard: 'poisonous'
  },
  hickory: {
    traits: ['leaflets', 'leaves', 'stem', 'berries'],
    detailDrawings: ['ginsengStem', 'hickoryStem'],
    isUntested: true
  },
  buckeye: {
    traits: ['leaflets', 'leaves', 'stem', 'berries'],
    detailDrawings: ['ginsengStem', 'buckeyeStem'],
    hazard: 'poisonous',
    isUntested: true
  },
  blackberry: {
    traits: ['leaflets', 'leaves', 'stem', 'berries'],
    detailDrawings: ['ginsengStem', 'blackberryCane'],
    hazard: 'prickles'
  },
  wildStrawberry: {
    traits: ['youngLeaflets', 'edge', 'leaves', 'stem'],
    detailDrawings: ['ginsengStem', 'wildStrawberryRunner'],
    isSeedlingLookalike: true
  }
}

export const LOOKALIKE_IDS = Object.keys(LOOKALIKES)

export const HAZARDS = {
  poisonous: { tone: 'error', icon: 'alert' },
  rash: { tone: 'error', icon: 'hand-back-right-off' },
  prickles: { tone: 'warning', icon: 'alert-circle-outline' }
}
