// Saving its battery, so that a test gets the hall as a list unless it asks for more.
export const isLowPowerModeEnabledAsync = jest.fn(async () => true);
