import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Banner from '../../../components/ui/Banner';
import {
  AS_LIST,
  chooseView,
  selectDrawingFailed,
} from '../../../store/hallView';

/** Says why the list has taken the place of the 3D hall. */
export default function DrawingNotice({style}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    useSelector(selectDrawingFailed) && (
      <Banner
        tone="warning"
        message={t('stands.view.failed')}
        action={{
          label: t('stands.view.keepList'),
          onPress: () => dispatch(chooseView(AS_LIST)),
        }}
        style={style}
      />
    )
  );
}
