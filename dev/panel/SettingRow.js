export function SettingRow({setting, value, onChange}) {
  return (
    <label className="row">
      <span>
        {setting.label} {setting.needsRestart && <small>at restart</small>}
      </span>
      {setting.optionLabels ? (
        <select
          value={value ?? setting.optionLabels[0]}
          onChange={event => onChange(event.target.value)}>
          {setting.optionLabels.map(label => (
            <option key={label}>{label}</option>
          ))}
        </select>
      ) : (
        <input
          type="checkbox"
          role="switch"
          checked={value ?? false}
          onChange={event => onChange(event.target.checked)}
        />
      )}
    </label>
  );
}
