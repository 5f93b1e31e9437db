import { StoreError } from '../../errors'
import { dataDeleted, removeOrphanFiles, runWrite } from '../../records'
import { DEFAULT_SETTINGS } from '../settingsSlice'

/** Removes every record and private file, and resets all settings except onboarding progress. */
export const deleteAllData =
  () =>
  async (dispatch, _getState, { repository, session }) => {
    await session.pendingLoad
    await dispatch(
      runWrite(async state => {
        const { disclaimerAcceptedAt, disclaimerVersion, onboardingCompletedAt } = state.settings
        const settings = {
          ...DEFAULT_SETTINGS,
          disclaimerAcceptedAt,
          disclaimerVersion,
          onboardingCompletedAt
        }
        await repository.resetStorage(settings)
        dispatch(dataDeleted({ settings }))
      })
    )
    if (!(await dispatch(removeOrphanFiles()))) {
      throw new StoreError('write-failed', 'Records were deleted, but private files remain')
    }
  }
