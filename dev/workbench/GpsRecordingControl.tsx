import { useState } from 'react';

import { parseRecording, type Track } from '../standIns/gps/track';

interface GpsRecordingControlProps {
  hasRecording: boolean;
  onChange: (recording: Track | null) => void;
}

export function GpsRecordingControl({ hasRecording, onChange }: GpsRecordingControlProps) {
  const [error, setError] = useState<string | null>(null);

  async function loadRecording(file: File | undefined) {
    if (!file) return;
    const recording = parseRecording(file.name, await file.text());
    setError(recording ? null : `${file.name} has no track points with times.`);
    onChange(recording);
  }

  if (hasRecording) return <button onClick={() => onChange(null)}>Follow the open course</button>;
  return (
    <>
      <label className="control">
        Play a recorded GPX
        <input
          type="file"
          accept=".gpx"
          onChange={(event) => loadRecording(event.target.files?.[0])}
        />
      </label>
      {error && <p role="alert">{error}</p>}
    </>
  );
}
