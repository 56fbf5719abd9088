// Controls for the simulated location, its permission and simulated walking.

import { useState } from 'react';

import type { Coordinate } from '../../../src/platform/map';
import { ChoiceRow } from '../../browser/ChoiceRow';
import { fetchTestLogin } from '../consoleClient';
import type { PreviewPhone } from '../PreviewPhone';
import { LocationMap } from './LocationMap';

export function LocationCard({ phone }: { phone: PreviewPhone }) {
  const { geolocation } = phone;
  const walk = phone.getWalk();
  const [resetCount, setResetCount] = useState(0);

  const handleSelect = (location: Coordinate) => {
    geolocation.stopWalking();
    geolocation.setPosition(location);
  };
  const handleReset = async () => {
    const testLogin = await fetchTestLogin();
    if (testLogin) {
      handleSelect(testLogin.location);
      setResetCount(resetCount + 1);
    }
  };

  return (
    <section>
      <h2>Location</h2>
      {geolocation.position && (
        <LocationMap
          key={resetCount}
          location={geolocation.position}
          onSelect={handleSelect}
        />
      )}
      <div className="row">
        <p>Click the map to move.</p>
        <button onClick={handleReset}>Reset location</button>
      </div>
      <ChoiceRow
        label="Location access"
        choices={{ Allowed: 'granted', Refused: 'denied' } as const}
        value={geolocation.permission}
        onChange={permission => geolocation.setPermission(permission)}
      />
      <div className="row">
        <span>Walking</span>
        {geolocation.isWalking ? (
          <button onClick={() => geolocation.stopWalking()}>
            Stop walking
          </button>
        ) : (
          <button disabled={!walk} onClick={() => phone.startWalking()}>
            {walk ? `Walk to the ${walk.target}` : 'No walk ahead'}
          </button>
        )}
      </div>
    </section>
  );
}
