import {isLowPowerModeEnabledAsync} from 'expo-battery';
import {totalMemory} from 'expo-device';
import {AccessibilityInfo} from 'react-native';

// Phones report less than they are sold with: this divides those of 2 GB from those of 3.
const ENOUGH_MEMORY = 2.4 * 2 ** 30;

/** A phone with little memory, or one that is saving its battery. */
export const isLowPower = async () =>
  totalMemory < ENOUGH_MEMORY || isLowPowerModeEnabledAsync();

export const hasScreenReader = () => AccessibilityInfo.isScreenReaderEnabled();
