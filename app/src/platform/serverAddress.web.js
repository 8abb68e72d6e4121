export const defaultServer = () => window.location.origin;

export const canChooseServer = false;
