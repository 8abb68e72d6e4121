import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import SettingsRow from '../../components/ui/SettingsRow';
import useDownload from '../../hooks/useDownload';
import DeleteDialog from './DeleteDialog';

export default function DataRows() {
  const {t} = useTranslation();
  const {save, saving} = useDownload();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <SettingsRow
        icon={ArrowDownTrayIcon}
        label={t('privacy.download')}
        description={saving && t('cards.export.preparing')}
        disabled={Boolean(saving)}
        onPress={() => save({url: '/me/data', name: 'my-data.json'})}
      />
      <SettingsRow
        icon={TrashIcon}
        label={t('privacy.delete.title')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <DeleteDialog onClose={() => setAsking(false)} />}
    </>
  );
}
