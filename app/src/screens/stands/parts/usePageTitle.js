import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

export default function usePageTitle(title) {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({title}), [navigation, title]);
}
