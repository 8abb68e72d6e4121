export const totalMemory = 4 * 2 ** 30;
