// A browser has no place that its scripts cannot read, so no token is stored.
// The refresh token rests in an HttpOnly cookie and the others in memory.
export const usesCookie = true;

export const readTokens = async () => undefined;

export const writeTokens = async () => {};

export const clearTokens = async () => {};
