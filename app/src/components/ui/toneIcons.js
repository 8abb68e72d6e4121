import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';

const ICONS = {
  success: CheckCircleIcon,
  warning: ExclamationTriangleIcon,
  danger: ExclamationCircleIcon,
};

export const iconOfTone = tone => ICONS[tone] ?? InformationCircleIcon;
