import { device, useDeviceValue } from '../device'
import { choosePhoto } from '../services/camera/imageSources'

export function ControlInput({
  control: { key, options, number, isPermission, isPhoto, isOutput }
}) {
  const value = useDeviceValue(key)

  function setValue(nextValue) {
    device.update({ [key]: nextValue })
    if (isPermission) device.increment('settingsVisitCount')
  }

  if (isOutput) return <output>{String(value)}</output>
  if (isPhoto) {
    return (
      <input
        type="file"
        accept="image/*"
        onChange={({ target }) => target.files[0] && choosePhoto(target.files[0])}
      />
    )
  }
  if (options) {
    return (
      <select value={value} onChange={({ target }) => setValue(target.value)}>
        {[...new Set([...options, value])].map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    )
  }
  if (number) {
    return (
      <input
        type="number"
        {...number}
        defaultValue={value}
        onChange={({ target }) => target.value !== '' && setValue(target.valueAsNumber)}
      />
    )
  }
  return (
    <input type="checkbox" checked={value} onChange={({ target }) => setValue(target.checked)} />
  )
}
