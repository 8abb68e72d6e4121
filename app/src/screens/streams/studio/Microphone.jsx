import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import SwitchRow from '../../../components/ui/SwitchRow';
import {colors, radii} from '../../../theme';
import DeviceField from './DeviceField';

const LOOK_EVERY = 120;

function Level({track}) {
  const {t} = useTranslation();
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    const samples = new Float32Array(analyser.fftSize);
    context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      const peak = Math.min(Math.max(...samples), 1);
      setPercent(Math.round(100 * Math.sqrt(Math.max(peak, 0))));
    }, LOOK_EVERY);
    return () => {
      clearInterval(timer);
      context.close();
    };
  }, [track]);

  return (
    <View
      role="meter"
      aria-label={t('streams.device.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.level, {width: `${percent}%`}]} />
    </View>
  );
}

/** The choice of microphone, how loud it is, and a switch to mute it. */
export default function Microphone({device}) {
  const {t} = useTranslation();
  const [isMuted, setMuted] = useState(false);
  const {track} = device;

  useEffect(() => {
    if (track) {
      track.enabled = !isMuted;
    }
  }, [track, isMuted]);

  return (
    <>
      <DeviceField device={device} />
      {track && <Level track={track} />}
      <SwitchRow
        label={t('streams.device.mute')}
        checked={isMuted}
        onChange={setMuted}
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
  },
  level: {height: '100%', backgroundColor: colors.success},
});
