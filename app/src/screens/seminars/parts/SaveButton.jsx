import {useTranslation} from 'react-i18next';
import BookmarkIcon from 'react-native-heroicons/outline/BookmarkIcon';
import SolidBookmarkIcon from 'react-native-heroicons/solid/BookmarkIcon';
import {localised} from '@exhibition/rules/languages';
import IconButton from '../../../components/ui/IconButton';
import {toast} from '../../../components/ui/toast';
import useAttempt from '../../../hooks/useAttempt';
import {useSetSeminarSavedMutation} from '../../../store/seminars';

/** Adds a seminar to My agenda, or takes it off. */
export default function SaveButton({seminar, variant = 'tonal', style}) {
  const {t, i18n} = useTranslation();
  const {attempt} = useAttempt();
  const [setSaved, {isLoading, originalArgs}] = useSetSeminarSavedMutation();
  const {eventId, id} = seminar;
  const isSaved = isLoading ? originalArgs.saved : seminar.saved;

  async function toggle() {
    const saved = !isSaved;
    if ((await attempt(setSaved({eventId, id, saved}).unwrap())) && saved) {
      toast.success(t('seminars.agenda.added'));
    }
  }

  return (
    <IconButton
      variant={variant}
      icon={isSaved ? SolidBookmarkIcon : BookmarkIcon}
      label={t(isSaved ? 'seminars.agenda.remove' : 'seminars.agenda.add', {
        name: localised(seminar, 'title', i18n.language),
      })}
      onPress={() => isLoading || toggle()}
      style={style}
    />
  );
}
