import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {columnStyle} from '../../components/ui/screenWidth';
import useAreas from '../../hooks/useAreas';
import useWide from '../../hooks/useWide';
import {selectPeopleOnline} from '../../store/standWatching';
import {space} from '../../theme';
import About from './stand/About';
import Documents from './stand/Documents';
import Hero from './stand/Hero';
import Products from './stand/Products';
import Profile from './stand/Profile';
import Related from './stand/Related';
import Team from './stand/Team';
import useHall from './useHall';
import useWays from './useWays';

/** The body of a stand's page, for a stand or a draft. A `preview` is one column and leads to no other screen. */
export default function StandView({stand, preview}) {
  const allWays = useWays();
  const ways = preview ? undefined : allWays;
  const isSpread = useWide() && !preview;
  const {categoryNames} = useHall();
  const sections = useAreas('standSections');
  const people = useSelector(selectPeopleOnline);
  const present = stand.staff.filter(({userId}) => people[userId]);
  return (
    <View>
      <Hero stand={stand} isSpread={isSpread} />
      <View style={[columnStyle('wide'), styles.sections]}>
        <Profile
          stand={stand}
          categoryName={categoryNames.get(stand.category)}
          staffOnline={present.length}
          ways={ways}
          isSpread={isSpread}
        />
        <View style={[styles.stack, isSpread && styles.spread]}>
          <View style={[styles.stack, isSpread && styles.main]}>
            <About stand={stand} isSpread={isSpread} />
            <Products
              products={stand.products}
              onOpen={ways?.toProduct}
              isSpread={isSpread}
            />
          </View>
          <View style={[styles.stack, isSpread && styles.aside]}>
            {!preview &&
              sections.map((Section, index) => (
                <Section key={index} stand={stand} />
              ))}
            <Documents documents={stand.documents} />
            {!preview && <Team stand={stand} present={present} />}
          </View>
        </View>
        {!preview && <Related stand={stand} onOpen={ways.toStand} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {gap: space.lg, padding: space.lg, paddingTop: 0},
  stack: {gap: space.lg},
  spread: {flexDirection: 'row', alignItems: 'flex-start'},
  main: {flex: 2},
  aside: {flex: 1},
});
