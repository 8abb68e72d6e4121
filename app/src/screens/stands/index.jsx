import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import {QUERY_LENGTH} from '@exhibition/rules/standSearch';
import TabHeader from '../../components/TabHeader';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import {space} from '../../theme';
import MyStandPrompt from './editor/MyStandPrompt';
import Listing from './hall/Listing';
import {SearchText, SearchTextBox} from './hall/SearchText';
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
        header={<TabHeader search={search} Search={SearchTextBox} />}>
        <MyStandPrompt style={styles.prompt} />
        <QueryState
          query={query}
          skeleton="cards"
          empty={{
            icon: BuildingStorefrontIcon,
            title: t('stands.hall.empty'),
            hint: t('stands.hall.emptyHint'),
          }}>
          {hall => (
            <Listing hall={hall} categoryNames={categoryNames} ways={ways} />
          )}
        </QueryState>
      </Screen>
    </SearchText>
  );
}

const styles = StyleSheet.create({
  prompt: {marginTop: space.md, marginHorizontal: space.lg},
});
