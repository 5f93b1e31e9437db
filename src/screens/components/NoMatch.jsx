import { useTranslation } from 'react-i18next'

import { EmptyState } from '../../ui'

/** The empty state of a filtered list, with the button that clears its filters. */
export function NoMatch({ icon, title, onClearFilters }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={icon}
      title={title}
      action={{ label: t('common.clearFilters'), mode: 'tonal', onPress: onClearFilters }}
    />
  )
}
