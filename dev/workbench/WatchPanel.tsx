import { useStore } from 'zustand';

import type { DevEnvironment } from '../environment';

import { Panel, SegmentedControl, Toggle } from './controls';
import { WatchFace } from './watch/WatchFace';
import { WorkoutHandoff } from './watch/WorkoutHandoff';

import './watch/case.css';
import './watch/face.css';

const STATUS_OPTIONS = [
  { label: 'Paired', value: 'ready' },
  { label: 'No app', value: 'app_not_installed' },
  { label: 'Unpaired', value: 'unpaired' },
  { label: 'Android', value: 'unsupported' },
] as const;

const RESPONSE_OPTIONS = [
  { label: 'Accepts', value: 'acknowledge' },
  { label: 'Silent', value: 'silent' },
  { label: 'Rejects', value: 'reject' },
  { label: 'Drops', value: 'drop' },
] as const;

export function WatchPanel({ standIns: { watch } }: DevEnvironment) {
  const settings = useStore(watch.state);
  const haptics = useStore(watch.tracker.state, (state) => state.haptics);
  const hapticSummary =
    haptics.length > 0 ? `Haptics: ${haptics.length}, last ${haptics.at(-1)}` : '';

  return (
    <Panel title="Watch" status={hapticSummary}>
      <div className="watch">
        {/* A new key restarts the ripple's animation for each haptic. */}
        {haptics.length > 0 && <div key={haptics.length} className="watch-ripple" />}
        <div className="watch-case">
          <div className="watch-screen" role="group" aria-label="Watch screen" tabIndex={0}>
            <WatchFace watch={watch} />
          </div>
        </div>
      </div>
      <WorkoutHandoff watch={watch} />
      <SegmentedControl
        label="Link"
        options={STATUS_OPTIONS}
        value={settings.status}
        onChange={(status) => watch.state.setState({ status })}
      />
      <SegmentedControl
        label="Reply"
        options={RESPONSE_OPTIONS}
        value={settings.response}
        onChange={(response) => watch.state.setState({ response })}
      />
      <Toggle
        label="Supports metric alerts"
        isChecked={settings.supportsMetricAlerts}
        onChange={(supportsMetricAlerts) => watch.state.setState({ supportsMetricAlerts })}
      />
      <button onClick={watch.pairNewWatch}>Pair a different watch</button>
    </Panel>
  );
}
