import { format } from 'date-fns';
import { useStore } from 'zustand';

import type { DevEnvironment } from '../environment';
import type { AlertLogEntry } from '../standIns/alerts';

import { Panel, SegmentedControl } from './controls';

import './alertLog.css';

const FAILURE_OPTIONS = [
  { label: 'None', value: null },
  { label: 'Notifications', value: 'notification' },
  { label: 'Haptics', value: 'haptics' },
  { label: 'Speech', value: 'speech' },
] as const;

export function AlertsPanel({ standIns: { alerts } }: DevEnvironment) {
  const { log, failingChannel } = useStore(alerts.state);
  const notificationCount = log.filter(({ channel }) => channel === 'notification').length;

  return (
    <Panel title="Alerts" status={`Notifications sent: ${notificationCount}`}>
      <SegmentedControl
        label="Fail"
        options={FAILURE_OPTIONS}
        value={failingChannel}
        onChange={(channel) => alerts.state.setState({ failingChannel: channel })}
      />
      {log.length === 0 ? (
        <p>The notifications, haptics and speech that the app sends appear here.</p>
      ) : (
        <>
          <ol className="alert-log" aria-label="Sent alerts" tabIndex={0}>
            {log.map((entry, index) => <AlertLogItem key={index} entry={entry} />).reverse()}
          </ol>
          <button onClick={() => alerts.state.setState({ log: [] })}>Clear the log</button>
        </>
      )}
    </Panel>
  );
}

function AlertLogItem({ entry }: { entry: AlertLogEntry }) {
  return (
    <li data-channel={entry.channel}>
      <time>{format(entry.timestampMs, 'HH:mm:ss')}</time>
      {entry.channel === 'notification' && (
        <>
          <strong>{entry.title}</strong>
          {entry.body}
        </>
      )}
      {entry.channel === 'haptics' && `Haptic: ${entry.pattern}`}
      {entry.channel === 'speech' && `Spoken: “${entry.text}”`}
    </li>
  );
}
