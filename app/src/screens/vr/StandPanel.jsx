import {useEffect, useImperativeHandle} from 'react';
import {useTranslation} from 'react-i18next';
import {localised} from '@exhibition/rules/languages';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import useErrorText from '../../hooks/useErrorText';
import {useSaveStandMutation} from '../../store/stands';
import {useVisitCounting} from '../stands/useCounting';
import useOpenStand from '../stands/useOpenStand';
import {useSavedStand} from '../stands/useSaved';

/** Mounted while the page shows a stand's panel: fills it, counts the visit, and does `ref.save(saved)`. */
export default function StandPanel({ref, id, send}) {
  const {language} = useTranslation().i18n;
  const {eventId} = useCurrentEvent();
  const {errorText} = useErrorText();
  const {data: stand, error} = useOpenStand(id);
  const {isSaved} = useSavedStand({id});
  // Not its `toggle`, whose toast nobody in a headset would see.
  const [save, saving] = useSaveStandMutation();
  useImperativeHandle(ref, () => ({
    save: saved => save({eventId, entry: id, saved}),
  }));
  useVisitCounting(id);

  const failure = saving.error ?? (stand ? undefined : error);
  const notice = failure && errorText(failure);
  useEffect(() => {
    if (stand || notice) {
      send('standDetails', {
        id,
        description: stand ? localised(stand, 'description', language) : '',
        products: (stand?.products ?? []).map(product => ({
          name: localised(product, 'name', language),
          imageUrl: product.imageUrl,
        })),
        saved: isSaved,
        notice,
      });
    }
  }, [send, id, stand, language, isSaved, notice]);
  return null;
}
