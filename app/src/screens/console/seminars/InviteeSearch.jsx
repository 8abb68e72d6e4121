import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {dotted} from '@exhibition/rules/formats';
import QueryState from '../../../components/ui/QueryState';
import RowText from '../../../components/ui/RowText';
import SearchBox from '../../../components/ui/SearchBox';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useSettledText from '../../../hooks/useSettledText';
import {useInvitationsQuery} from '../../../store/consoleInvitations';
import {colors, radii, space} from '../../../theme';

const SHOWN = 5;

/** Finds one of the event's people, other than those whose ids are `taken`. */
export default function InviteeSearch({eventId, label, taken, onPick}) {
  const {t} = useTranslation('app');
  const [typed, setTyped] = useState('');
  const q = useSettledText(typed.trim());
  const query = useInvitationsQuery({eventId, q}, {skip: !q});

  function matches({items}) {
    const people = items.filter(
      ({userId, status}) => status !== 'revoked' && !taken.includes(userId),
    );
    if (people.length === 0) {
      return <Text color="muted">{t('common.ui.noMatches')}</Text>;
    }
    return people.slice(0, SHOWN).map(({userId, name, email, company}) => (
      <Tappable
        key={userId}
        style={styles.match}
        onPress={() => {
          setTyped('');
          onPick({userId, name: name || email});
        }}>
        <RowText label={name} description={dotted([company, email])} />
      </Tappable>
    ));
  }

  return (
    <View style={styles.search}>
      <SearchBox label={label} value={typed} onChangeText={setTyped} />
      {Boolean(q) && <QueryState query={query}>{matches}</QueryState>}
    </View>
  );
}

const styles = StyleSheet.create({
  search: {gap: space.xs},
  match: {
    flexDirection: 'row',
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
