import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useReportingDispatch, useServices } from '../../../hooks'
import { selectSettings, setContribution } from '../../../store'
import { ListRow, SectionHeader, SwitchRow } from '../../../ui'
import { ConsentDialog } from './ConsentDialog'
import { UploadQueueRow } from './UploadQueueRow'

export function ContributionSection() {
  const { t } = useTranslation()
  const { uploader } = useServices()
  const dispatchReporting = useReportingDispatch()
  const isEnabled = useSelector(state => selectSettings(state).contributeImages)
  const [isAskingConsent, setIsAskingConsent] = useState(false)
  const rowProps = { icon: 'cloud-upload', title: t('settings.contribution.title') }

  function handleChange(shouldEnable) {
    if (shouldEnable) setIsAskingConsent(true)
    else dispatchReporting(setContribution(false))
  }

  return (
    <>
      <SectionHeader title={t('settings.contribution.section')} />
      {uploader || isEnabled ? (
        <SwitchRow
          {...rowProps}
          description={t(`settings.contribution.${isEnabled ? 'on' : 'off'}`)}
          value={isEnabled}
          onChange={handleChange}
        />
      ) : (
        <ListRow {...rowProps} description={t('settings.contribution.unavailable')} />
      )}
      {isEnabled && <UploadQueueRow />}
      {isAskingConsent && <ConsentDialog onClose={() => setIsAskingConsent(false)} />}
    </>
  )
}
