import { useState, type ReactElement } from 'react';
import { SCRIPTED } from '../encoder/scriptedEncoder';
import type { DevHandle } from '../standIns';
import { Range, PanelSwitch } from './inputs';

export function EncoderControls({ encoder }: DevHandle): ReactElement {
  const [batteryPct, setBatteryPct] = useState(SCRIPTED.batteryPct);
  const [rateHz, setRateHz] = useState(100);
  return (
    <section>
      <h2>Encoder</h2>
      <div>
        <PanelSwitch startsOn label="Bluetooth" onChange={encoder.setRadio} />
        <PanelSwitch startsOn label="Permission" onChange={encoder.setPermission} />
        <PanelSwitch startsOn label="In range" onChange={encoder.setInRange} />
      </div>
      <Range
        label="Battery"
        shown={`${batteryPct}%`}
        value={batteryPct}
        min={0}
        max={100}
        step={1}
        onChange={(percent) => {
          setBatteryPct(percent);
          encoder.setBattery(percent);
        }}
      />
      <Range
        label="Sample rate"
        shown={`${rateHz} Hz`}
        value={rateHz}
        min={50}
        max={1000}
        step={50}
        onChange={(rate) => {
          setRateHz(rate);
          encoder.setRate(rate);
        }}
      />
      <div>
        <button onClick={encoder.drop}>Drop the link</button>
        <button onClick={encoder.mute}>Go silent</button>
        <button onClick={encoder.restart}>Restart</button>
      </div>
    </section>
  );
}
