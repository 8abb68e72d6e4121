/** What the mocked native modules hold. A test may read it, or change it before a launch. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    keychain: new Map(),
    language: 'en-GB',
    zone: 'Europe/Berlin',
    uses24Hours: true,
    hasSignal: true,
  });
}

resetDevice();
