import hostScreens from './hostScreens';

export default {screens: hostScreens};
