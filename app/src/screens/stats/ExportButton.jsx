import {useTranslation} from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import Button from '../../components/ui/Button';
import useDownload from '../../hooks/useDownload';
import {statsPath} from '../../store/stats';

/** Saves the CSV at `path` below the statistics of `scope`. */
export default function ExportButton({
  scope: {eventId, ...params},
  path,
  name,
}) {
  const {t, i18n} = useTranslation();
  const {save, saving} = useDownload();
  return (
    <Button
      compact
      variant="tonal"
      icon={ArrowDownTrayIcon}
      label={t('stats.export')}
      busy={Boolean(saving)}
      onPress={() =>
        save({
          url: statsPath(eventId) + path,
          params: {...params, language: i18n.language},
          name: `${name}.csv`,
        })
      }
    />
  );
}
