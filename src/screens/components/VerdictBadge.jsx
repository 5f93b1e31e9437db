import { useTranslation } from 'react-i18next'

import { Badge } from '../../ui'

const VERDICT_BADGES = {
  unverified: { tone: 'neutral' },
  confirmed: { tone: 'success', icon: 'check' },
  rejected: { tone: 'error', icon: 'close' },
  lookalike: { tone: 'info', icon: 'compare-horizontal' }
}

export function VerdictBadge({ verdict }) {
  const { t } = useTranslation()
  return <Badge label={t(`common.verdicts.${verdict}`)} {...VERDICT_BADGES[verdict]} />
}
