import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CubeTransparentIcon from 'react-native-heroicons/outline/CubeTransparentIcon';
import HallPage from '../../components/hall/HallPage';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Text from '../../components/ui/Text';
import {shadows, sizes, space} from '../../theme';
import Opening from '../stands/floor/Opening';
import useWalkablePage from '../stands/floor/useWalkablePage';
import StandPanel from './StandPanel';

function useTexts() {
  const {t} = useTranslation();
  return useMemo(
    () => ({
      save: t('stands.saved.addStand'),
      saved: t('stands.saved.removeStand'),
      open: t('vr.openStand'),
      close: t('common.close'),
      exit: t('vr.exit'),
      loading: t('common.loading'),
      help: t('vr.help'),
    }),
    [t],
  );
}

/** The hall and the way into VR. `leaveFor(path)` goes to that screen of the web client. */
export default function VrFloor({stands, categoryNames, leaveFor}) {
  const {t} = useTranslation();
  const texts = useTexts();
  const panel = useRef();
  const [openId, setOpenId] = useState(null);
  const [wasRefused, setRefused] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const page = useWalkablePage({
    stands,
    categoryNames,
    texts,
    on: {
      tapStand: ({id}) => leaveFor(`stands/${id}`),
      panelOpened: ({id}) => setOpenId(id),
      panelClosed: ({id}) => setOpenId(open => (open === id ? null : open)),
      saveStand: ({saved}) => panel.current?.save(saved),
      vr: ({refused}) => setRefused(Boolean(refused)),
      unavailable: () => setFailed(true),
    },
  });

  if (hasFailed) {
    return (
      <EmptyState
        icon={CubeTransparentIcon}
        title={t('stands.view.failed')}
        action={{
          label: t('stands.stand.toHall'),
          onPress: () => leaveFor('hall'),
        }}
      />
    );
  }
  return (
    <View style={styles.fill}>
      <HallPage page={page} placeholder={<Opening />} style={styles.fill} />
      {page.isDrawn && (
        <View style={styles.foot}>
          <Card style={styles.card}>
            {wasRefused && <Banner tone="danger" message={t('vr.refused')} />}
            <Text centered>
              {page.canEnterVr ? texts.help : t('vr.noHeadset')}
            </Text>
            {page.canEnterVr && (
              <Button
                icon={CubeTransparentIcon}
                label={t('vr.enter')}
                onPress={() => page.send('enterVr')}
              />
            )}
          </Card>
        </View>
      )}
      {openId && page.send && (
        <StandPanel key={openId} ref={panel} id={openId} send={page.send} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  foot: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    bottom: space.xxl,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {width: '100%', maxWidth: sizes.content.form, ...shadows.raised},
});
