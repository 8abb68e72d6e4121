// Stands in for the icon font that Paper imports: Metro, Vite and Jest alias it to this file.
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ChevronDownIcon from 'react-native-heroicons/outline/ChevronDownIcon';
import ChevronLeftIcon from 'react-native-heroicons/outline/ChevronLeftIcon';
import ChevronRightIcon from 'react-native-heroicons/outline/ChevronRightIcon';
import ChevronUpIcon from 'react-native-heroicons/outline/ChevronUpIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

const ICONS = {
  check: CheckIcon,
  'chevron-down': ChevronDownIcon,
  'chevron-left': ChevronLeftIcon,
  'chevron-right': ChevronRightIcon,
  'chevron-up': ChevronUpIcon,
  close: XMarkIcon,
  magnify: MagnifyingGlassIcon,
};

export default function PaperIcon({name, size, color, style}) {
  const Icon = ICONS[name];
  return <Icon size={size} color={color} style={style} />;
}
