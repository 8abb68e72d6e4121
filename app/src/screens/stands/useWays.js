import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import useCurrentEvent from '../../hooks/useCurrentEvent';

/** Where stands and products lead. */
export default function useWays() {
  const navigation = useNavigation();
  const {eventId} = useCurrentEvent();
  return useMemo(
    () => ({
      // Pushed, so that going back from a related stand retraces the walk.
      toStand: exhibitorId => navigation.push('Stand', {exhibitorId}),
      toProduct: ({exhibitorId, id}) =>
        navigation.push('Product', {exhibitorId, productId: id}),
      toChat: (exhibitorId, more) =>
        navigation.navigate('Thread', {eventId, exhibitorId, ...more}),
      toEditor: () => navigation.navigate('StandEditor', {eventId}),
      toHall: () => navigation.popTo('Tabs', {screen: 'Hall'}),
    }),
    [navigation, eventId],
  );
}
