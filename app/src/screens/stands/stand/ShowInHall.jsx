import {useTranslation} from 'react-i18next';
import MapIcon from 'react-native-heroicons/outline/MapIcon';
import {useDispatch, useSelector} from 'react-redux';
import Button from '../../../components/ui/Button';
import {selectDrawingFailed, standSought} from '../../../store/hallView';

export default function ShowInHall({stand, ways}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const hasFailed = useSelector(selectDrawingFailed);
  if (hasFailed || !stand.published) {
    return null;
  }
  function show() {
    dispatch(standSought(stand.id));
    ways.toHall();
  }
  return (
    <Button
      compact
      variant="text"
      icon={MapIcon}
      label={t('stands.stand.showInHall')}
      onPress={show}
    />
  );
}
