import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import VideoCameraSlashIcon from 'react-native-heroicons/outline/VideoCameraSlashIcon';
import Frame from '../Frame';

const FILLING = {position: 'absolute', width: '100%', height: '100%'};

/** What the host is about to send, as viewers would see it. */
export default function Preview({track}) {
  const {t} = useTranslation();
  const video = useRef(null);

  useEffect(() => {
    if (track) {
      video.current.srcObject = new MediaStream([track]);
    }
  }, [track]);

  return track ? (
    <Frame>
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        aria-label={t('streams.player.video')}
        style={FILLING}
      />
    </Frame>
  ) : (
    <Frame
      notice={{
        icon: VideoCameraSlashIcon,
        title: t('streams.studio.noPicture'),
      }}
    />
  );
}
