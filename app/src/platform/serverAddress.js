export const defaultServer = () =>
  process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:3000';

export const canChooseServer = true;
