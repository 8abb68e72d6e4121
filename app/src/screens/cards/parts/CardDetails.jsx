import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import DocumentDuplicateIcon from 'react-native-heroicons/outline/DocumentDuplicateIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import GlobeAltIcon from 'react-native-heroicons/outline/GlobeAltIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';
import IconButton from '../../../components/ui/IconButton';
import IconDisc from '../../../components/ui/IconDisc';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import {copyText} from '../../../platform/clipboard';
import {space} from '../../../theme';

const ICONS = {phone: PhoneIcon, email: EnvelopeIcon, website: GlobeAltIcon};

// A number has no letter to set its direction, so among Arabic its groups would swap places.
const leftToRight = text => `\u200e${text}`;

/** The phone, address and website that a card has, each with a button to copy it. */
export default function CardDetails({card}) {
  const {t} = useTranslation();

  const copy = async text =>
    (await copyText(text))
      ? toast.success(t('cards.contact.copied'))
      : toast.error(t('cards.contact.notCopied'));

  return Object.keys(ICONS)
    .filter(field => card[field])
    .map(field => (
      <View key={field} style={styles.row}>
        <IconDisc icon={ICONS[field]} tone="neutral" size={36} />
        <View style={styles.words}>
          <Text variant="caption" color="muted">
            {t(`cards.field.${field}`)}
          </Text>
          <Text userText variant="label">
            {leftToRight(card[field].replace(/^https:\/\//, ''))}
          </Text>
        </View>
        <IconButton
          icon={DocumentDuplicateIcon}
          label={t('cards.contact.copy', {label: t(`cards.field.${field}`)})}
          onPress={() => copy(card[field])}
        />
      </View>
    ));
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, alignItems: 'flex-start'},
});
