import checkPlant from '../../../src/i18n/en/checkPlant.json'
import lookalikes from '../../../src/i18n/en/lookalikes.json'
import { defineTabStates } from './defineTabStates'

const createState = defineTabStates('Guide', 'guide')
const createFindState = defineTabStates('Find log', 'check-plant')

const toKebabCase = id => id.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`)

const SCROLLED = { isScrolled: true }
const LOOKALIKES = ['Look-alikes']
const CHECKLIST = ['Pre-harvest checklist']
const CHECKS = ['Confirm', 'Check leaves', 'Compare', 'Check state', 'In doubt', 'Replant'].map(
  name => [name, 'checkbox']
)

const LOOKALIKE_STATES = Object.entries(lookalikes.plants).flatMap(([id, plant]) => {
  const name = `lookalike-${toKebabCase(id)}`
  const steps = [LOOKALIKES, [plant.name]]
  return [
    createState(name, steps, 'Quickest check'),
    createState(`${name}-detail`, steps, 'A second look', SCROLLED)
  ]
})

const createSlopeState = (name, device, expectedText) =>
  createState(`slope-${name}`, [['Slope check']], expectedText, { device })

const NEXT = [/^Next$/]
const YES = ['Yes', 'radio']
const NO = [/No$/, 'radio']

function createCheckPlantState(name, steps, expectedText, options) {
  const openingSteps = [['Fern bench'], ['Check this plant']]
  return createFindState(name, [...openingSteps, ...steps], expectedText, options)
}

const CHECK_PLANT_STATES = [
  ...Object.entries(checkPlant.traits).map(([name, { question }], index) =>
    createCheckPlantState(name, [...Array(index).fill(NEXT), YES], question)
  ),
  createCheckPlantState('enlarged', [['Enlarge your photo']], 'Your photo'),
  createCheckPlantState('mismatch', [NO], checkPlant.traits.stem.question, SCROLLED),
  createCheckPlantState(
    'verdict',
    [YES, NEXT, YES, NEXT, NO, NEXT, ["Can't tell", 'radio'], NEXT, NEXT],
    checkPlant.verdict.question
  )
]

export const GUIDE_STATES = [
  createState('index', [], 'Identify ginseng'),
  createState('index-topics', [], 'Before you dig', SCROLLED),
  createState('identification', [['Identify ginseng']], 'No single part'),
  createState('identification-parts', [['Identify ginseng']], 'No single part', SCROLLED),
  createState('growth-stages', [['Growth stages']], 'First year'),
  createState('seasons', [['Month by month']], 'April and May'),
  createState('lookalikes', [LOOKALIKES], 'Never taste a root'),
  ...LOOKALIKE_STATES,
  createState('lookalike-traits', [LOOKALIKES, ['Virginia creeper']], /^Leaflets$/, SCROLLED),
  createState('scouting', [['Scouting']], 'Under hardwood canopy'),
  createState('scouting-scan', [['Scouting']], /^How to scan$/, SCROLLED),
  createSlopeState('favorable', { headingDegrees: 235, pitchDegrees: 10 }, 'A promising slope'),
  createSlopeState('no-fix', { pitchDegrees: 12, hasFix: false }, 'Not north or east'),
  createSlopeState('level', {}, 'Level ground'),
  createSlopeState('not-flat', { pitchDegrees: 75 }, 'Lay the phone down'),
  createSlopeState('no-sensor', { hasCompass: false }, 'No compass on this phone'),
  createState('checklist', [CHECKLIST, ...CHECKS.slice(0, 2)], '2 of 6 checked'),
  createState('checklist-complete', [CHECKLIST, ...CHECKS], 'still yours', SCROLLED),
  createState('aging', [['Age a plant']], 'Uncover the neck'),
  createState('replanting', [['Replant the berries']], 'Squeeze out the seeds'),
  createState('rules', [[/^Rules/]], 'not legal advice'),
  createState('rules-states', [[/^Rules/]], 'Where harvest is banned', SCROLLED),
  createState('detector', [['About the detector']], 'Where it goes wrong'),
  createState('detector-untested', [['About the detector']], 'Never tested on', SCROLLED),
  ...CHECK_PLANT_STATES
]
