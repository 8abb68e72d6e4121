import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';
import {localised} from '@exhibition/rules/languages';
import StackPage from '../../components/StackPage';
import Card from '../../components/ui/Card';
import IconButton from '../../components/ui/IconButton';
import Sheet from '../../components/ui/Sheet';
import useBottomInset from '../../hooks/useBottomInset';
import useWide from '../../hooks/useWide';
import {space} from '../../theme';
import HostButtons from '../streams/HostButtons';
import Player from '../streams/Player';
import About from './About';
import SaveButton from './parts/SaveButton';
import Questions from './questions/Questions';
import useAudience from './useAudience';
import WithSeminar from './WithSeminar';

const SIDEWAYS_FROM = 560;

/** A phone on its side has no height for questions under the video. */
function useSideBySide() {
  const {width, height} = useWindowDimensions();
  return useWide() || (width >= SIDEWAYS_FROM && width > height);
}

function Auditorium({seminar, navigation}) {
  const {t, i18n} = useTranslation();
  const isSideBySide = useSideBySide();
  const bottomInset = useBottomInset();
  const viewers = useAudience(seminar.id);
  const [isAboutOpen, setAboutOpen] = useState(false);
  const title = localised(seminar, 'title', i18n.language);
  useEffect(() => navigation.setOptions({title}), [navigation, title]);

  const hasQuestions = isSideBySide || seminar.state !== 'scheduled';
  // Under the video a phone has room for the questions or the description, and not for both.
  const isAboutApart = hasQuestions && !isSideBySide;
  const closeAbout = () => setAboutOpen(false);

  const actions = (
    <>
      {isAboutApart && (
        <IconButton
          variant="onNavy"
          icon={InformationCircleIcon}
          label={t('seminars.about')}
          onPress={() => setAboutOpen(true)}
        />
      )}
      <SaveButton seminar={seminar} variant="onNavy" />
    </>
  );

  return (
    <StackPage
      scroll={false}
      width="full"
      title={title}
      subtitle={
        seminar.state === 'live'
          ? t('seminars.watching', {number: viewers})
          : t(`seminars.state.${seminar.state}`)
      }
      actions={actions}>
      <View
        style={[
          styles.hall,
          isSideBySide && styles.sideBySide,
          {marginBottom: bottomInset},
        ]}>
        <ScrollView
          tabIndex={0}
          style={isAboutApart ? styles.aboveQuestions : styles.stage}
          contentContainerStyle={[styles.parts, isAboutApart && styles.tight]}>
          <Player seminar={seminar} />
          <HostButtons seminar={seminar} />
          {!isAboutApart && (
            <Card>
              <About seminar={seminar} />
            </Card>
          )}
        </ScrollView>
        {hasQuestions && (
          <View style={isSideBySide ? styles.aside : styles.below}>
            <Questions seminar={seminar} />
          </View>
        )}
      </View>
      <Sheet
        visible={isAboutOpen}
        onClose={closeAbout}
        title={t('seminars.about')}>
        <About seminar={seminar} onLeave={closeAbout} />
      </Sheet>
    </StackPage>
  );
}

export default function Seminar({route, navigation}) {
  return (
    <WithSeminar seminarId={route.params.seminarId}>
      {seminar => <Auditorium key={seminar.id} {...{seminar, navigation}} />}
    </WithSeminar>
  );
}

const styles = StyleSheet.create({
  hall: {flex: 1, alignSelf: 'center', width: '100%', maxWidth: 1440},
  sideBySide: {flexDirection: 'row'},
  stage: {flex: 1},
  // The video gives way to the keyboard, so that the question bar never does.
  aboveQuestions: {flexGrow: 0, flexShrink: 1},
  parts: {gap: space.md, padding: space.lg},
  tight: {gap: space.sm, padding: space.md, paddingBottom: space.xs},
  aside: {
    width: '45%',
    maxWidth: 400,
    paddingVertical: space.lg,
    paddingEnd: space.lg,
  },
  below: {flex: 1, minHeight: 260, padding: space.md, paddingTop: space.xs},
});
