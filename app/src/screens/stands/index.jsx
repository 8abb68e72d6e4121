import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {QUERY_LENGTH} from '@exhibition/rules/standSearch';
import TabHeader from '../../components/TabHeader';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import {space} from '../../theme';
import MyStandPrompt from './editor/MyStandPrompt';
import DrawingNotice from './hall/DrawingNotice';
import {emptyHall} from './hall/emptyHall';
import Listing from './hall/Listing';
import SearchAndView from './hall/SearchAndView';
import {SearchText} from './hall/SearchText';
import useHall from './useHall';
import useWays from './useWays';

export default function Hall() {
  const {t} = useTranslation();
  const ways = useWays();
  const {query, categoryNames} = useHall();
  const search = {
    label: t('stands.hall.search'),
    maxLength: QUERY_LENGTH,
  };
  return (
    <SearchText>
      <Screen
        scroll={false}
        background="surface"
        header={
          <View style={styles.header}>
            <TabHeader search={search} Search={SearchAndView} />
          </View>
        }>
        <MyStandPrompt style={styles.prompt} />
        <DrawingNotice style={styles.prompt} />
        <QueryState query={query} skeleton="cards" empty={emptyHall(t)}>
          {hall => (
            <Listing hall={hall} categoryNames={categoryNames} ways={ways} />
          )}
        </QueryState>
      </Screen>
    </SearchText>
  );
}

const styles = StyleSheet.create({
  // The 3D hall reaches up behind these.
  header: {zIndex: 1},
  prompt: {zIndex: 1, marginTop: space.md, marginHorizontal: space.lg},
});
