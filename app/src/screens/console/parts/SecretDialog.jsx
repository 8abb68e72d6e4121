import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import KeyIcon from 'react-native-heroicons/outline/KeyIcon';
import Button from '../../../components/ui/Button';
import Dialog from '../../../components/ui/Dialog';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import {copyText} from '../../../platform/clipboard';
import {colors, radii, space} from '../../../theme';

/** Shows a password or an unlock code that cannot be shown again. */
export default function SecretDialog({
  issued: {email, password, code},
  onClose,
}) {
  const {t} = useTranslation('console');
  const [copied, setCopied] = useState(false);
  const kind = password ? 'password' : 'code';
  const secret = password ?? code;

  async function copy() {
    if (await copyText(secret)) {
      setCopied(true);
    } else {
      toast.info(t('app:streams.encoder.copyByHand'));
    }
  }

  return (
    <Dialog
      visible
      onClose={onClose}
      icon={KeyIcon}
      title={t(`accounts.secret.${kind}.title`)}
      message={t(`accounts.secret.${kind}.message`, {email})}
      actions={
        <>
          {window.isSecureContext && (
            <Button
              variant="secondary"
              label={t(
                copied ? 'accounts.secret.copied' : 'accounts.secret.copy',
              )}
              onPress={copy}
            />
          )}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }>
      <Text
        role="status"
        variant="rowTitle"
        dir="ltr"
        selectable
        centered
        style={styles.secret}>
        {secret}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  secret: {
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
