import {useEffect, useId, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import Button from './Button';
import {openQuestion} from './confirm';
import DialogBox from './DialogBox';
import {createSignal} from './signal';
import Toaster from './Toaster';

const openModals = createSignal([]);

/**
 * Shows toasts and `confirm`'s question. A modal covers all that is outside it, so each has
 * its own Notices, and only the topmost speaks.
 */
export default function Notices({inModal}) {
  const id = useId();
  const modals = useSyncExternalStore(openModals.subscribe, openModals.get);

  useEffect(() => {
    if (inModal) {
      openModals.set([...openModals.get(), id]);
      return () =>
        openModals.set(openModals.get().filter(other => other !== id));
    }
  }, [id, inModal]);

  const isTopmost = inModal
    ? modals[modals.length - 1] === id
    : modals.length === 0;
  return (
    isTopmost && (
      <>
        <Question />
        <Toaster />
      </>
    )
  );
}

function Question() {
  const {t} = useTranslation();
  const question = useSyncExternalStore(
    openQuestion.subscribe,
    openQuestion.get,
  );
  if (!question) {
    return null;
  }
  const {title, message, icon, danger, confirmLabel, cancelLabel, answer} =
    question;
  return (
    <DialogBox
      {...{title, message, icon}}
      tone={danger ? 'danger' : 'brand'}
      onClose={() => answer(false)}
      actions={
        // The safe answer comes first, since it takes the keyboard's focus.
        <>
          <Button
            variant="tonal"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => answer(false)}
          />
          <Button
            variant={danger ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </>
      }
    />
  );
}
