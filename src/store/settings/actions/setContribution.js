import { StoreError } from '../../errors'
import { commitChanges, planRemoval } from '../../records'

/** Turns the opt-in on or off. Turning it off also empties the queue, loaded or not. */
export const setContribution =
  isEnabled =>
  async (dispatch, _getState, { repository, services }) => {
    if (isEnabled && !services.uploader) {
      throw new StoreError('invalid-input', 'isEnabled is true, but services.uploader is null')
    }
    await dispatch(
      commitChanges(async state => ({
        ...planRemoval('uploads', isEnabled ? [] : await repository.listIds('uploads')),
        settings: { ...state.settings, contributeImages: isEnabled }
      }))
    )
  }
