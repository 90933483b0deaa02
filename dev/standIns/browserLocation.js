import positions from '../positions.json';

/*
 * Stands in for the phone's location. The address selects the scenario, and the tab remembers it:
 *   ?position=<an id in positions.json, or "lat,lng">
 *   ?location=granted | unasked | denied | off | approximate | stalled | lastKnown
 */
for (const [name, value] of new URLSearchParams(window.location.search)) {
  sessionStorage.setItem(name, value);
}

function getScenario() {
  return sessionStorage.location ?? 'granted';
}

function getPosition() {
  const selection = sessionStorage.position ?? positions[0].id;
  const preset = positions.find(({ id }) => id === selection);
  const [lat, lng] = preset ? [preset.lat, preset.lng] : selection.split(',').map(Number);
  return { lat, lng };
}

/** Acts as a player who allows everything in the system settings and returns to the app. */
export function simulateSettingsVisit() {
  sessionStorage.location = 'granted';
  for (const visibilityState of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }
  delete document.visibilityState;
}

export const browserLocation = {
  async getAccess() {
    const scenario = getScenario();
    return {
      hasServicesEnabled: scenario !== 'off',
      isGranted: !['unasked', 'denied'].includes(scenario),
      canAskAgain: scenario !== 'denied',
      isPrecise: scenario !== 'approximate',
    };
  },
  async requestPermission() {
    if (getScenario() === 'unasked') sessionStorage.location = 'granted';
  },
  getCurrentPosition() {
    const isStalled = ['stalled', 'lastKnown'].includes(getScenario());
    return isStalled ? new Promise(() => {}) : Promise.resolve(getPosition());
  },
  async getLastKnownPosition() {
    return getScenario() === 'lastKnown' ? getPosition() : null;
  },
  openServiceSettings: simulateSettingsVisit,
};
