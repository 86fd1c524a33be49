import { useStore } from 'zustand';

import type { DevEnvironment } from '../environment';
import { getSpeedUp } from '../standIns/gps/athlete';

import { Panel, SegmentedControl, Toggle } from './controls';
import { GpsPositionControl } from './GpsPositionControl';
import { GpsRecordingControl } from './GpsRecordingControl';

const SPEED_UP_OPTIONS = [
  { label: 'Auto', value: 'auto' },
  { label: '1×', value: 1 },
  { label: '10×', value: 10 },
  { label: '60×', value: 60 },
  { label: '200×', value: 200 },
] as const;

const NOISE_OPTIONS = [0, 3, 15, 40].map((value) => ({ label: `${value} m`, value }));

const SIGNAL_OPTIONS = [
  { label: 'Good', value: 'good' },
  { label: 'Weak', value: 'weak' },
  { label: 'Lost', value: 'none' },
] as const;

const BATCH_OPTIONS = [
  { label: 'Off', value: 0 },
  { label: '30 s', value: 30 },
  { label: '5 min', value: 300 },
];

export function GpsPanel({ standIns: { gps } }: DevEnvironment) {
  const state = useStore(gps.state);
  const { course, recording } = useStore(gps.tracks);
  const { setState } = gps.state;
  const track = recording ?? course;
  const status =
    track && state.isMoving
      ? `Moving at ${Math.round(getSpeedUp(track, state))}×`
      : 'Standing still';

  return (
    <Panel title="GPS" status={status}>
      {track ? (
        <GpsPositionControl gps={gps} track={track} />
      ) : (
        <p>Open a plan, and the athlete stands at its start.</p>
      )}
      <SegmentedControl
        label="Speed-up"
        options={SPEED_UP_OPTIONS}
        value={state.speedUp}
        onChange={(speedUp) => setState({ speedUp })}
      />
      <SegmentedControl
        label="Noise"
        options={NOISE_OPTIONS}
        value={state.noiseM}
        onChange={(noiseM) => setState({ noiseM })}
      />
      <SegmentedControl
        label="Signal"
        options={SIGNAL_OPTIONS}
        value={state.signal}
        onChange={(signal) => setState({ signal })}
      />
      <SegmentedControl
        label="Late batches"
        options={BATCH_OPTIONS}
        value={state.batchIntervalS}
        onChange={(batchIntervalS) => setState({ batchIntervalS })}
      />
      <Toggle
        label="Leave the course"
        isChecked={state.isLeavingCourse}
        onChange={(isLeavingCourse) => setState({ isLeavingCourse, isMoving: track !== null })}
      />
      <GpsRecordingControl hasRecording={recording !== null} onChange={gps.setRecording} />
    </Panel>
  );
}
