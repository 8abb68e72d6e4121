import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import QRCode from 'react-native-qrcode-svg';
import {CODE_LIFE, spacedCode} from '@exhibition/rules/cards';
import {toMillis} from '@exhibition/rules/time';
import Button from '../../../components/ui/Button';
import Icon from '../../../components/ui/Icon';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useErrorText from '../../../hooks/useErrorText';
import useServerNow from '../../../hooks/useServerNow';
import {useCardCodeQuery} from '../../../store/cards';
import {colors, radii, space} from '../../../theme';

const SIDE = 188;

/** The QR and its typeable code, renewed half-way through its life and never shown past it. */
export default function CardCode() {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const {eventId, live} = useCurrentEvent();
  const isFocused = useIsFocused();
  const pollingInterval = isFocused ? CODE_LIFE / 2 : 0;
  const {data, error, isFetching, refetch} = useCardCodeQuery(
    {eventId},
    {skip: !live, pollingInterval},
  );
  const now = useServerNow(data ? [data.expiresAt] : []);
  const hasExpired = Boolean(data) && now >= toMillis(data.expiresAt);
  const isGood = live && data && !hasExpired;

  // Timers stand still while a phone sleeps.
  useEffect(() => {
    if (live && isFocused && hasExpired) {
      refetch();
    }
  }, [live, isFocused, hasExpired, refetch]);

  if (!isGood) {
    const isWaiting = isFetching || !error;
    return (
      <View style={[styles.block, styles.vacant]}>
        <Icon icon={QrCodeIcon} size={48} color={colors.outline} />
        <Text centered color="muted">
          {!live
            ? t('cards.own.notLive')
            : isWaiting
              ? t('common.loading')
              : errorText(error)}
        </Text>
        {live && !isWaiting && (
          <Button
            compact
            variant="text"
            label={t('common.retry')}
            onPress={() => refetch()}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.block}>
      <View accessible role="img" aria-label={t('cards.own.qr')}>
        <QRCode
          value={data.code}
          size={SIDE}
          ecl="Q"
          color={colors.primaryDark}
          backgroundColor={colors.surface}
        />
      </View>
      <View>
        <Text
          userText
          centered
          selectable
          variant="heading"
          style={styles.code}>
          {spacedCode(data.code)}
        </Text>
        <Text centered variant="caption" color="muted">
          {t('cards.own.qrHint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: {alignItems: 'center', gap: space.lg, paddingTop: space.xs},
  vacant: {
    justifyContent: 'center',
    gap: space.sm,
    minHeight: SIDE + 64,
    padding: space.lg,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  code: {letterSpacing: 3},
});
