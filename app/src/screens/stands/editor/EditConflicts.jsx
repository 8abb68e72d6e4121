import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {localised} from '@exhibition/rules/languages';
import {TEMPLATES} from '@exhibition/rules/stands';
import {isCalendarDate} from '@exhibition/rules/time';
import Conflicts from '../../../components/Conflicts';
import Picture from '../../../components/ui/Picture';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';
import {fileSource} from '../../../services/files';
import {radii, space} from '../../../theme';

/** `Conflicts` for the fields of a stand, a product or a document. */
export default function EditConflicts({conflicts, settle, categories}) {
  const {t} = useTranslation();
  const {formatDate, language} = useTime();

  function show(field, value) {
    switch (field) {
      case 'template':
        return t(`stands.editor.booths.${TEMPLATES[value - 1]}.name`);
      case 'category':
        return (
          localised(
            categories.find(({id}) => id === value) ?? {},
            'name',
            language,
          ) ?? t('stands.editor.noCategory')
        );
      case 'launchDate':
        return isCalendarDate(value)
          ? formatDate(value)
          : t('common.conflict.empty');
      case 'fileUrl':
        return t('stands.editor.documents.newFile');
      case 'logoUrl':
      case 'bannerUrl':
      case 'imageUrl':
        return (
          <Picture
            uri={fileSource(value, 'thumb')?.uri}
            label={labelOf(field)}
            fit="contain"
            style={styles.picture}
          />
        );
      case 'colorPrimary':
      case 'colorSecondary':
        return (
          <View style={styles.colour}>
            <View style={[styles.paint, {backgroundColor: value}]} />
            <Text userText>{value}</Text>
          </View>
        );
      default:
        return value;
    }
  }

  const labelOf = field => t(`stands.editor.fields.${field}`);
  return <Conflicts {...{conflicts, settle, labelOf, show}} />;
}

const styles = StyleSheet.create({
  picture: {height: 96, borderRadius: radii.sm},
  colour: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  paint: {width: space.xxxl, height: space.xxxl, borderRadius: radii.pill},
});
