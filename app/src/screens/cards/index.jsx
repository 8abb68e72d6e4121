import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import TabHeader from '../../components/TabHeader';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import {columnStyle} from '../../components/ui/screenWidth';
import {selectRequestCount} from '../../store/cards';
import {space} from '../../theme';
import Contacts from './contacts/Contacts';
import MyCard from './own/MyCard';
import Swap from './swap/Swap';

const SECTIONS = {card: MyCard, swap: Swap, contacts: Contacts};

export default function Networking({navigation, route}) {
  const {t} = useTranslation();
  const names = Object.keys(SECTIONS);
  const section = names.find(name => name === route.params?.section) ?? 'card';
  const Section = SECTIONS[section];
  const waiting = useSelector(selectRequestCount);

  function labelOf(name) {
    const label = t(`cards.sections.${name}`);
    return name === 'swap' && waiting ? `${label} (${waiting})` : label;
  }

  const header = (
    <>
      <TabHeader offlineMessage={t('cards.offline')} />
      <View style={[columnStyle('wide'), styles.sections]}>
        <Pills
          label={t('events.tabs.networking')}
          options={names.map(value => ({
            value,
            label: labelOf(value),
          }))}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      </View>
    </>
  );

  return (
    <Screen key={section} header={header} scroll={section !== 'contacts'}>
      <Section />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.lg,
  },
});
