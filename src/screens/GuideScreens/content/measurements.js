/** The camera-to-plant distance at which the detector works best. See docs/detector.md. */
const SCAN_DISTANCE_M = [0.5, 1]

/** Every length in the Guide's text as [minimum, maximum], by the name of its placeholder. */
export const LENGTH_RANGES_M = {
  ginsengHeight: [0.2, 0.6],
  prongStalkLength: [0.05, 0.13],
  leafletLength: [0.06, 0.15],
  seedlingHeight: [0.05, 0.13],
  dwarfGinsengHeight: [0.1, 0.2],
  seedDepth: [0.02, 0.025],
  seedSpacing: [0.15, 0.3],
  scanDistance: SCAN_DISTANCE_M
}

/** The grade that growers recommend. */
export const FAVORABLE_GRADE_PERCENT = { min: 10, max: 25 }
