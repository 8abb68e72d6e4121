import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import PaintBrushIcon from 'react-native-heroicons/outline/PaintBrushIcon';
import Banner from '../../../components/ui/Banner';
import {space} from '../../../theme';
import useOwnStand from './useOwnStand';

/** Leads staff to the editor for as long as visitors do not see their latest work. */
export default function MyStandPrompt({style}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const draft = useOwnStand().query.data;
  if (!draft?.hasChanges) {
    return null;
  }
  return (
    <Banner
      tone="brand"
      icon={PaintBrushIcon}
      message={t(
        draft.published
          ? 'stands.editor.prompt.changed'
          : 'stands.editor.prompt.hidden',
      )}
      action={{
        label: t(
          draft.published
            ? 'stands.editor.prompt.review'
            : 'stands.editor.prompt.build',
        ),
        variant: 'primary',
        style: ACTION,
        onPress: () => navigation.navigate('StandEditor'),
      }}
      style={style}
    />
  );
}

const ACTION = {maxWidth: '45%', marginVertical: space.md};
