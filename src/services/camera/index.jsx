import { CameraPreview } from './CameraPreview'

export function createCamera(files) {
  function Preview(props) {
    return <CameraPreview {...props} files={files} />
  }
  return { Preview }
}
