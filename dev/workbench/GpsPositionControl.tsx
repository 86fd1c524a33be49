import { useStore } from 'zustand';

import type { GpsSimulator } from '../standIns/gps';
import { getTrackDistanceM, type Track } from '../standIns/gps/track';

const formatKilometers = (distanceM: number) => (distanceM / 1000).toFixed(2);

export function GpsPositionControl({ gps, track }: { gps: GpsSimulator; track: Track }) {
  const { isMoving, planId, trackTimeS } = useStore(gps.state);
  const distanceM = getTrackDistanceM(track, trackTimeS);

  return (
    <>
      <p>
        {track.name}: {formatKilometers(distanceM)} of {formatKilometers(track.route.distanceM)} km
      </p>
      <input
        type="range"
        aria-label="Position"
        max={track.route.distanceM}
        value={distanceM}
        onChange={(event) => gps.jumpToDistance(event.target.valueAsNumber)}
      />
      <div className="control">
        {isMoving ? (
          <button onClick={() => gps.state.setState({ isMoving: false })}>Stand still</button>
        ) : (
          <button onClick={() => gps.startMoving(planId)}>Move</button>
        )}
        <form
          className="control"
          action={(formData) => gps.jumpToDistance(Number(formData.get('distanceKm')) * 1000)}
        >
          <input
            type="number"
            name="distanceKm"
            aria-label="Jump to (km)"
            placeholder="km"
            min={0}
            step="any"
            required
          />
          <button>Jump</button>
        </form>
      </div>
    </>
  );
}
