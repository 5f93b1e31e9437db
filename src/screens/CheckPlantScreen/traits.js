/** The traits in the order that they are checked, each with the look-alikes that lack it. */
export const TRAITS = [
  {
    name: 'stem',
    drawingName: 'ginsengStem',
    lookalikeIds: [
      'virginiaCreeper',
      'poisonIvy',
      'hickory',
      'buckeye',
      'blackberry',
      'wildStrawberry'
    ]
  },
  {
    name: 'whorl',
    drawingName: 'ginsengFromAbove',
    lookalikeIds: ['virginiaCreeper', 'hickory', 'buckeye', 'redBaneberry']
  },
  {
    name: 'leaflets',
    drawingName: 'ginsengLeaf',
    lookalikeIds: ['wildSarsaparilla', 'poisonIvy', 'jackInThePulpit', 'redBaneberry']
  },
  {
    name: 'stalks',
    drawingName: 'ginsengLeaflet',
    lookalikeIds: ['virginiaCreeper', 'dwarfGinseng', 'jackInThePulpit']
  },
  {
    name: 'berries',
    drawingName: 'ginsengBerries',
    lookalikeIds: ['redBaneberry', 'jackInThePulpit', 'wildSarsaparilla']
  }
]

export const ANSWERS = ['yes', 'no', 'unsure']
