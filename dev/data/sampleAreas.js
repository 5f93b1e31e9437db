// Invented patches near the preview's default position. `offsetM` is [east, north].
// A find is [days ago, scene, peak confidence, verdict].
// A visit is [days ago, plant counts from one prong to four, roots dug, seeds planted].
export const SAMPLE_AREAS = [
  {
    name: 'Spring hollow',
    spots: [
      {
        label: 'Below the big poplar',
        notes: 'Ten steps uphill of the split poplar. Maidenhair fern all round.',
        status: 'producer',
        offsetM: [45, 42],
        finds: [
          [0, 'ginseng', 0.94, 'confirmed'],
          [5, 'ginseng-patch', 0.91, 'confirmed'],
          [340, 'ginseng-autumn', 0.88, 'confirmed'],
          [1100, 'ginseng', 0.83, 'confirmed']
        ],
        visits: [
          [0, [11, 9, 8, 2], 0, 24],
          [340, [9, 7, 6, 2], 2, 18],
          [735, [6, 7, 5, 1], 0, 12],
          [1100, [4, 5, 5, 0], 1, 9]
        ]
      },
      {
        label: 'Fern bench',
        status: 'revisit',
        offsetM: [84, 35],
        finds: [[0, 'ginseng-patch', 0.78, 'unverified']]
      },
      { accuracyM: 64, offsetM: [70, 77], finds: [[0, 'virginia-creeper', 0.21, 'lookalike']] }
    ]
  },
  {
    name: 'North ridge',
    spots: [
      {
        label: 'Rock ledge',
        status: 'harvested',
        offsetM: [-800, 890],
        finds: [
          [347, 'ginseng-autumn', 0.9, 'confirmed'],
          [728, 'ginseng', 0.86, 'confirmed']
        ],
        visits: [[347, [3, 4, 2, 0], 3, 20]]
      },
      {
        label: 'Old fence line',
        status: 'producer',
        offsetM: [-830, 905],
        finds: [
          [5, 'forest-floor', 0.12, 'rejected'],
          [372, 'ginseng', 0.92, 'confirmed']
        ]
      }
    ]
  },
  { name: 'Cold branch', spots: [{ label: 'Creek crossing', offsetM: [190, 150] }] },
  { name: '', spots: [{ offsetM: [5200, -4400] }, { offsetM: [5220, -4380] }] }
]

/** Returns 2,500 areas of four spots with three finds each: ten times a heavy user's log. */
export function createLargeAreas() {
  return Array.from({ length: 2500 }, (_, areaIndex) => ({
    name: '',
    spots: [0, 1, 2, 3].map(spotIndex => ({
      offsetM: [(areaIndex % 50) * 300 + spotIndex * 12, Math.floor(areaIndex / 50) * 300 + 80],
      finds: [0, 400, 800].map(days => [days + (areaIndex % 300), 'ginseng', 0.9, 'confirmed'])
    }))
  }))
}
