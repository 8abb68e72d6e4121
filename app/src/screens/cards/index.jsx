import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import TabHeader from '../../components/TabHeader';
import Pills from '../../components/ui/Pills';
import Screen from '../../components/ui/Screen';
import {columnStyle} from '../../components/ui/screenWidth';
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

  const header = (
    <>
      <TabHeader offlineMessage={t('cards.offline')} />
      <View style={[columnStyle('wide'), styles.sections]}>
        <Pills
          label={t('events.tabs.networking')}
          options={names.map(value => ({
            value,
            label: t(`cards.sections.${value}`),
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
