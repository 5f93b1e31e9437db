import { DATA_SETS } from '../data'
import { CONTROL_GROUPS } from './controlGroups'
import { ControlInput } from './ControlInput'

export function Controls() {
  return (
    <aside id="controls">
      {Object.entries(CONTROL_GROUPS).map(([title, controls]) => (
        <fieldset key={title} id={title.toLowerCase()}>
          <legend>{title}</legend>
          {controls.map(control => (
            <label key={control.key}>
              {control.label}
              <ControlInput control={control} />
            </label>
          ))}
        </fieldset>
      ))}
      <fieldset>
        <legend>Replace the stored data</legend>
        {Object.entries(DATA_SETS).map(([name, { label }]) => (
          <a key={name} href={`?data=${name}`}>
            {label}
          </a>
        ))}
      </fieldset>
    </aside>
  )
}
