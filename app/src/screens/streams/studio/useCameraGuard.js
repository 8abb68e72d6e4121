import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {toast} from '../../../components/ui/toast';

/** The camera takes over from a screen that was cut only if viewers have already seen it. */
export default function useCameraGuard(broadcast, camera, screen) {
  const {t} = useTranslation();
  const wasSeen = useRef(false);
  const {isOn} = broadcast;
  const hasCamera = Boolean(camera.track);

  useEffect(() => {
    wasSeen.current = isOn && (wasSeen.current || hasCamera);
  }, [isOn, hasCamera]);

  const guard = useEffectEvent(() => {
    if (isOn && !wasSeen.current) {
      broadcast.stop();
      toast.info(t('streams.phase.off'));
    }
  });
  useEffect(() => {
    if (screen.wasCut) {
      guard();
    }
  }, [screen.wasCut]);
}
