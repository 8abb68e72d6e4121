import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PaperAirplaneIcon from 'react-native-heroicons/solid/PaperAirplaneIcon';
import BoltIcon from 'react-native-heroicons/solid/BoltIcon';
import {localised} from '@exhibition/rules/languages';
import DirectedIcon from '../../components/ui/DirectedIcon';
import Icon from '../../components/ui/Icon';
import Tappable from '../../components/ui/Tappable';
import useCurrentEvent from '../../hooks/useCurrentEvent';
import {colors, radii, shadows, sizes, space} from '../../theme';
import LengthNote from './composer/LengthNote';
import MessageInput from './composer/MessageInput';
import useDraft from './composer/useDraft';

/** The bar at the foot of a stand or product. It shares its draft with the stand's thread. */
export default function MessageBar({stand, product}) {
  const {t, i18n} = useTranslation();
  const navigation = useNavigation();
  const {live, exhibitorId: ownStandId} = useCurrentEvent();
  const [isFocused, setFocused] = useState(false);
  const to = {exhibitorId: stand.id};
  const draft = useDraft(to);
  if (stand.id === ownStandId) {
    return null;
  }

  const canSend = live && draft.isSendable;
  const label = product ? t('chat.bar.askProduct') : t('chat.bar.askStand');
  const opener = product
    ? t('chat.bar.productOpener', {
        name: localised(product, 'name', i18n.language),
      })
    : t('chat.bar.standOpener', {name: stand.companyName});

  async function send() {
    if (canSend && (await draft.send(product))) {
      navigation.navigate('Thread', to);
    }
  }

  return (
    <View style={styles.place}>
      <LengthNote length={draft.length} />
      <View style={styles.bar}>
        <View style={[styles.field, isFocused && styles.focused]}>
          <MessageInput
            aria-label={label}
            placeholder={live ? label : t('chat.notLive')}
            placeholderTextColor={colors.onPrimaryMuted}
            readOnly={!live}
            value={draft.text}
            onChangeText={text => draft.change({text})}
            onSend={send}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={styles.input}
          />
          {live && !draft.text && (
            <Tappable
              onNavy
              label={t('chat.bar.suggest')}
              onPress={() => draft.insert(opener)}
              style={styles.button}>
              <View style={styles.gold}>
                <Icon icon={BoltIcon} size={18} />
              </View>
            </Tappable>
          )}
        </View>
        <Tappable
          label={t('chat.composer.send')}
          disabled={!canSend}
          onPress={send}
          style={[styles.button, styles.send]}>
          <DirectedIcon
            icon={PaperAirplaneIcon}
            size={sizes.smallIcon}
            color={colors.primary}
          />
        </Tappable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    alignSelf: 'center',
    gap: space.xs,
    width: '100%',
    maxWidth: sizes.content.text,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.panel,
    backgroundColor: colors.primary,
    ...shadows.raised,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: sizes.target / 2,
    backgroundColor: colors.glassSolid,
  },
  focused: {boxShadow: `0 0 0 2px ${colors.onPrimary}`},
  input: {
    maxHeight: 88,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    color: colors.onPrimary,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.pill,
  },
  gold: {padding: 7, borderRadius: radii.pill, backgroundColor: colors.accent},
  send: {backgroundColor: colors.surface},
});
