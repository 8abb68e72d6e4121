import {useTranslation} from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import useCurrentEvent from '../hooks/useCurrentEvent';
import useDownload from '../hooks/useDownload';
import IconButton from './ui/IconButton';

/** Saves the viewer's meetings and seminars as one calendar file. */
export default function ExportAgendaButton({variant}) {
  const {t} = useTranslation();
  const {eventId, event} = useCurrentEvent();
  const {save, saving} = useDownload();
  return (
    <IconButton
      variant={variant}
      icon={ArrowDownTrayIcon}
      label={t('meetings.list.export')}
      disabled={Boolean(saving)}
      onPress={() =>
        save({url: `/events/${eventId}/agenda.ics`, name: `${event.name}.ics`})
      }
    />
  );
}
