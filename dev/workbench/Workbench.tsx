import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { DevEnvironment } from '../environment';

import { AlertsPanel } from './AlertsPanel';
import { FilesPanel } from './FilesPanel';
import { GpsPanel } from './GpsPanel';
import { PermissionsPanel } from './PermissionsPanel';
import { WatchPanel } from './WatchPanel';

import './frame.css';
import './controls.css';

/** Matches the media query in frame.css. */
const MIN_SIDE_BY_SIDE_WIDTH = 900;

export function Workbench(environment: DevEnvironment) {
  const [isOpen, setIsOpen] = useState(false);
  const isSideBySide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <>
      {!isSideBySide && (
        <button
          className="workbench-handle"
          aria-label="Bench"
          aria-expanded={isOpen}
          onClick={() => setIsOpen(!isOpen)}
        />
      )}
      {(isSideBySide || isOpen) && (
        <aside className="workbench" aria-label="Bench">
          <header>
            <h1>Cueline bench</h1>
            <p>
              Stand-ins for the GPS, permissions, alerts, files and watch that a phone provides.
            </p>
            {!isSideBySide && <button onClick={() => setIsOpen(false)}>Back to the app</button>}
          </header>
          <div className="workbench-columns">
            <div>
              <GpsPanel {...environment} />
              <AlertsPanel {...environment} />
            </div>
            <div>
              <WatchPanel {...environment} />
              <PermissionsPanel {...environment} />
              <FilesPanel {...environment} />
            </div>
          </div>
        </aside>
      )}
    </>
  );
}
