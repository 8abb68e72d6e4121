import {
  NavigationContainer,
  createNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {VISIT_STAY} from '@exhibition/rules/visits';
import {CurrentEventContext} from '../../hooks/useCurrentEvent';
import {visitLog} from '../../services/visitLog';
import {useVisitCounting} from './useCounting';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const record = jest.spyOn(visitLog, 'record').mockResolvedValue();
const Elsewhere = () => null;

function Stand() {
  useVisitCounting('lumen');
  return null;
}

function openStand(person = {role: 'visitor'}) {
  render(
    <CurrentEventContext value={{eventId: 'show', ...person}}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{headerShown: false}}>
          <Stack.Screen name="Stand" component={Stand} />
          <Stack.Screen name="Elsewhere" component={Elsewhere} />
        </Stack.Navigator>
      </NavigationContainer>
    </CurrentEventContext>,
  );
}

const pass = time => act(() => jest.advanceTimersByTime(time));
const appBecomes = state => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => {
  jest.useFakeTimers();
  record.mockClear();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

test('a stay counts at five seconds, and once', () => {
  openStand();
  pass(VISIT_STAY - 1);
  expect(record).not.toHaveBeenCalled();
  pass(1);
  expect(record).toHaveBeenCalledWith('show', {
    type: 'stand_visit',
    exhibitorId: 'lumen',
  });
  pass(10 * VISIT_STAY);
  expect(record).toHaveBeenCalledTimes(1);
});

test.each([
  [
    'leaving the app',
    () => appBecomes('background'),
    () => appBecomes('active'),
  ],
  [
    'another screen',
    () => navigation.navigate('Elsewhere'),
    () => navigation.goBack(),
  ],
])('%s starts the five seconds again', (_cause, leave, comeBack) => {
  openStand();
  pass(VISIT_STAY - 1);
  act(leave);
  pass(10 * VISIT_STAY);
  act(comeBack);
  pass(VISIT_STAY - 1);
  expect(record).not.toHaveBeenCalled();
  pass(1);
  expect(record).toHaveBeenCalledTimes(1);
});

test.each([
  [{role: 'organiser'}, 0],
  [{role: 'exhibitor', exhibitorId: 'lumen'}, 0],
  [{role: 'exhibitor', exhibitorId: 'oak'}, 1],
])('%j makes %i visits', (person, visits) => {
  openStand(person);
  pass(VISIT_STAY);
  expect(record).toHaveBeenCalledTimes(visits);
});
