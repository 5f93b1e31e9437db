/** Each topic's route and icon, and the prefix of its `title` and `summary` translation keys. */
export const TOPICS = {
  identification: { route: 'GuideIdentification', icon: 'leaf', keyPrefix: 'guide.identification' },
  lookalikes: { route: 'GuideLookalikes', icon: 'compare-horizontal', keyPrefix: 'lookalikes' },
  growthStages: { route: 'GuideGrowthStages', icon: 'sprout', keyPrefix: 'guide.growthStages' },
  seasons: { route: 'GuideSeasons', icon: 'calendar-month', keyPrefix: 'guide.seasons' },
  scouting: { route: 'GuideScouting', icon: 'forest', keyPrefix: 'guide.scouting' },
  slopeCheck: { route: 'GuideSlopeCheck', icon: 'angle-acute', keyPrefix: 'guide.slopeCheck' },
  detector: { route: 'GuideDetector', icon: 'line-scan', keyPrefix: 'guide.detector' },
  checklist: { route: 'GuideChecklist', icon: 'clipboard-check', keyPrefix: 'guide.checklist' },
  rules: { route: 'GuideRules', icon: 'scale-balance', keyPrefix: 'guide.rules' },
  aging: { route: 'GuideAging', icon: 'tally-mark-5', keyPrefix: 'guide.aging' },
  replanting: { route: 'GuideReplanting', icon: 'seed', keyPrefix: 'guide.replanting' }
}

export const LOOKALIKE_ROUTE = 'GuideLookalike'
