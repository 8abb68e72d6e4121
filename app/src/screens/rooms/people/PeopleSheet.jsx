import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MAIN_ROOM} from '@exhibition/rules/rooms';
import Button from '../../../components/ui/Button';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import useAttempt from '../../../hooks/useAttempt';
import {space} from '../../../theme';
import {placeName} from '../placeName';
import BreakoutTools from './BreakoutTools';
import PersonLine from './PersonLine';

/** Everyone in the room, by breakout, with a host's tools. */
export default function PeopleSheet({client, state, onClose}) {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {self, participants, breakoutSizes} = state;
  const hasBreakouts = breakoutSizes.length > 0;
  const places = [undefined, ...breakoutSizes].map((size, value) => ({
    value,
    size,
    label: placeName(value, t),
    people: participants.filter(({breakout}) => breakout === value),
  }));
  const move = (userId, breakout) => attempt(client.move(userId, breakout));

  const wayBack = self?.breakout > MAIN_ROOM && (
    <Button
      variant="secondary"
      label={t('rooms.breakout.goBack')}
      onPress={() => move(self.userId, MAIN_ROOM)}
    />
  );
  return (
    <Sheet
      visible
      title={t('rooms.people.title')}
      onClose={onClose}
      footer={wayBack}>
      {places.map(({value, size, label, people}) => (
        <View key={value} role="group" aria-label={label} style={styles.place}>
          {hasBreakouts && (
            <View style={styles.heading}>
              <Text heading={3} variant="rowTitle" style={styles.name}>
                {label}
              </Text>
              {size && (
                <Text color="muted">
                  {t('rooms.breakout.seats', {taken: people.length, size})}
                </Text>
              )}
            </View>
          )}
          {people.map(person => (
            <PersonLine
              key={person.userId}
              person={person}
              isSelf={person.userId === self?.userId}
              places={self?.isHost && hasBreakouts ? places : undefined}
              onMove={move}
            />
          ))}
        </View>
      ))}
      {self?.isHost && <BreakoutTools client={client} state={state} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  place: {gap: space.sm},
  heading: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  name: {flex: 1},
});
