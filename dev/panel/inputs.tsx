import type { ReactElement } from 'react';

interface ToggleProps {
  label: string;
  startsOn?: boolean;
  onChange(on: boolean): void;
}

export function PanelSwitch({ label, startsOn, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={startsOn}
        onChange={({ target }) => onChange(target.checked)}
      />
      {label}
    </label>
  );
}

interface RangeProps {
  label: string;
  shown: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function Range({ label, shown, onChange, ...range }: RangeProps): ReactElement {
  return (
    <label className="range">
      <span>{label}</span>
      <input type="range" onChange={({ target }) => onChange(target.valueAsNumber)} {...range} />
      <output>{shown}</output>
    </label>
  );
}
