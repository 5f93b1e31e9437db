import { useTranslation } from 'react-i18next'

import { Callout } from '../../ui'

/** Warns in a delete confirmation if any of `finds` has a photo that is not in the library. */
export function OnlyCopyWarning({ finds }) {
  const { t } = useTranslation()
  const count = finds.filter(find => find.localPhotoPath).length
  if (count === 0) return null
  return <Callout tone="error" icon="alert" message={t('finds.onlyCopies', { count })} />
}
