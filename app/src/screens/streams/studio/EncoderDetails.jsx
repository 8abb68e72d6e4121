import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ClipboardIcon from 'react-native-heroicons/outline/ClipboardIcon';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Field from '../../../components/ui/Field';
import IconButton from '../../../components/ui/IconButton';
import QueryState from '../../../components/ui/QueryState';
import Text from '../../../components/ui/Text';
import {confirm} from '../../../components/ui/confirm';
import {toast} from '../../../components/ui/toast';
import useAttempt from '../../../hooks/useAttempt';
import {copyText} from '../../../platform/clipboard';
import {useRenewStreamKeyMutation} from '../../../store/streams';
import {colors, radii, space} from '../../../theme';
import {idsOf} from '../useStream';
import useStudio from './useStudio';

function Copyable({label, value, isSecret}) {
  const {t} = useTranslation();
  // The studio may be on a shared screen.
  const [isHidden, setHidden] = useState(isSecret);

  async function copy() {
    if (await copyText(value)) {
      toast.success(t('streams.encoder.copied'));
    } else {
      setHidden(false);
      toast.info(t('streams.encoder.copyByHand'));
    }
  }

  return (
    <Field label={label}>
      <View style={styles.copyable}>
        <Text selectable userText style={styles.value}>
          {isHidden ? '•'.repeat(20) : value}
        </Text>
        {isSecret && (
          <IconButton
            icon={isHidden ? EyeIcon : EyeSlashIcon}
            label={t(
              isHidden ? 'streams.encoder.show' : 'streams.encoder.hide',
            )}
            onPress={() => setHidden(!isHidden)}
          />
        )}
        <IconButton
          icon={ClipboardIcon}
          label={t('streams.encoder.copy', {label})}
          onPress={copy}
        />
      </View>
    </Field>
  );
}

/** What OBS or another RTMP encoder needs, and why it was last turned away. */
export default function EncoderDetails({seminar}) {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const query = useStudio(seminar);
  const [renew, {isLoading}] = useRenewStreamKeyMutation();

  async function makeKey(isReplacing) {
    const isWanted =
      !isReplacing ||
      (await confirm({
        title: t('streams.encoder.renew'),
        message: t('streams.encoder.renewMessage'),
        confirmLabel: t('streams.encoder.renew'),
        danger: true,
      }));
    if (isWanted) {
      await attempt(renew(idsOf(seminar)).unwrap());
    }
  }

  return (
    <QueryState query={query} isEmpty={() => false}>
      {({encoder, problem}) => (
        <View style={styles.details}>
          <Text color="muted">{t('streams.encoder.hint')}</Text>
          {encoder?.portBlocked && (
            <Banner tone="danger" message={t('streams.problem.port')} />
          )}
          {problem && (
            <Banner
              tone="danger"
              message={t([
                `streams.problem.${problem}`,
                'streams.problem.failed',
              ])}
            />
          )}
          {encoder && (
            <>
              <Copyable label={t('streams.encoder.url')} value={encoder.url} />
              <Copyable
                isSecret
                label={t('streams.encoder.key')}
                value={encoder.key}
              />
            </>
          )}
          <Button
            compact
            variant="secondary"
            busy={isLoading}
            label={t(
              encoder ? 'streams.encoder.renew' : 'streams.encoder.make',
            )}
            onPress={() => makeKey(Boolean(encoder))}
            style={styles.button}
          />
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  details: {gap: space.md},
  copyable: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  value: {flex: 1, padding: space.md, wordBreak: 'break-all'},
  button: {alignSelf: 'flex-start'},
});
