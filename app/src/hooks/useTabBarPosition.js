import useWide from './useWide';

/** React Navigation puts a `left` bar first in its row, which is the start in either direction. */
export default function useTabBarPosition() {
  return useWide() ? 'left' : 'bottom';
}
