import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import {useSelector} from 'react-redux';
import {TEMPLATES} from '@exhibition/rules/stands';
import Field from '../../../components/ui/Field';
import Icon from '../../../components/ui/Icon';
import Picture from '../../../components/ui/Picture';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import useFormField from '../../../components/ui/useFormField';
import {IN_3D, selectHallView} from '../../../store/hallView';
import {colors, radii, space} from '../../../theme';
import BoothPicture from './BoothPicture';
import TemplateStudio from './TemplateStudio';

export default function TemplateChoice({label, stand}) {
  const {t} = useTranslation();
  const {value, onChange} = useFormField('template');
  const isIn3d = useSelector(selectHallView) === IN_3D;
  const [pictures, setPictures] = useState();
  return (
    <Field
      label={label}
      hint={t(`stands.editor.booths.${TEMPLATES[value - 1]}.about`)}>
      {isIn3d && <TemplateStudio stand={stand} onPictures={setPictures} />}
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {TEMPLATES.map((booth, index) => {
          const isChosen = value === index + 1;
          return (
            <Tappable
              key={booth}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(index + 1)}
              style={[styles.tile, isChosen && styles.chosen]}>
              {isIn3d && pictures ? (
                <Picture uri={pictures[index]} style={styles.picture} />
              ) : (
                <BoothPicture
                  booth={booth}
                  first={stand.colorPrimary}
                  second={stand.colorSecondary}
                />
              )}
              <Text
                centered
                variant="pill"
                weight={isChosen ? 700 : 500}
                style={styles.name}>
                {t(`stands.editor.booths.${booth}.name`)}
              </Text>
              {isChosen && <Icon icon={CheckCircleIcon} style={styles.tick} />}
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    // Two to a row on a small phone, where a third would break the longer names.
    minWidth: 100,
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.tint},
  picture: {
    width: '100%',
    maxWidth: 130,
    aspectRatio: 1,
    borderRadius: radii.sm,
  },
  name: {alignSelf: 'stretch', marginHorizontal: -space.xs},
  tick: {position: 'absolute', top: space.xs, end: space.xs},
});
