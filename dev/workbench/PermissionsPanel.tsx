import { useStore } from 'zustand';

import type { DevEnvironment } from '../environment';

import { Panel, SegmentedControl, Toggle } from './controls';

const PERMISSIONS = [
  { kind: 'foregroundLocation', label: 'While Using' },
  { kind: 'backgroundLocation', label: 'Always' },
  { kind: 'notifications', label: 'Notifications' },
] as const;

const STATUS_OPTIONS = [
  { label: 'Ask', value: 'undetermined' },
  { label: 'Granted', value: 'granted' },
  { label: 'Denied', value: 'denied' },
] as const;

export function PermissionsPanel({ standIns: { access } }: DevEnvironment) {
  const state = useStore(access.state);
  const { isHeld } = useStore(access.wakeLockState);
  const { setState } = access.state;

  return (
    <Panel title="Permissions" status={isHeld ? 'Screen kept on' : 'Screen may lock'}>
      {PERMISSIONS.map(({ kind, label }) => (
        <SegmentedControl
          key={kind}
          label={label}
          options={STATUS_OPTIONS}
          value={state[kind]}
          onChange={(status) => setState({ [kind]: status })}
        />
      ))}
      <Toggle
        label="Say yes when asked"
        isChecked={state.promptAnswer === 'granted'}
        onChange={(isGranted) => setState({ promptAnswer: isGranted ? 'granted' : 'denied' })}
      />
      <Toggle
        label="Precise location"
        isChecked={state.isLocationPrecise}
        onChange={(isLocationPrecise) => setState({ isLocationPrecise })}
      />
      <Toggle
        label="Location services"
        isChecked={state.isLocationEnabled}
        onChange={(isLocationEnabled) => setState({ isLocationEnabled })}
      />
      {state.settingsOpenCount > 0 && (
        <p>The app asked for the phone’s Settings. This panel stands in for them.</p>
      )}
    </Panel>
  );
}
