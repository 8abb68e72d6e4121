import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ServerIcon from 'react-native-heroicons/outline/ServerIcon';
import {line, shape} from '@exhibition/rules/schema';
import Button from '../../components/ui/Button';
import {confirm} from '../../components/ui/confirm';
import Form from '../../components/ui/Form';
import FormField from '../../components/ui/FormField';
import Sheet from '../../components/ui/Sheet';
import SubmitButton from '../../components/ui/SubmitButton';
import {toast} from '../../components/ui/toast';
import useSession from '../../hooks/useSession';
import {i18n} from '../../services/i18n';
import {hostOf, readServerAddress} from '../../services/serverAddress';
import {session} from '../../services/session';

const addressInput = shape({address: line(300).required()});

function checkAddress({address}) {
  const {problem} = readServerAddress(address);
  return problem && {address: {code: problem}};
}

/** Anyone can send a link, so nothing goes to its server before the person has seen the host. */
async function offerServer(address) {
  const {origin, problem} = readServerAddress(address);
  if (problem) {
    toast.error(i18n.t('accounts.server.badLink'));
    return;
  }
  const isWanted =
    origin !== session.state().server &&
    (await confirm({
      icon: ServerIcon,
      title: i18n.t('accounts.server.offer', {host: hostOf(origin)}),
      message: i18n.t('accounts.server.warning'),
      confirmLabel: i18n.t('accounts.server.use'),
    }));
  if (isWanted) {
    await session.chooseServer(origin);
  }
}

/** Names the server that the password will go to. `invited` is the one in an invitation link. */
export default function ServerChoice({invited}) {
  const {t} = useTranslation();
  const {server} = useSession();
  const [isChanging, setChanging] = useState(false);

  useEffect(() => {
    if (invited) {
      offerServer(invited);
    }
  }, [invited]);

  async function change({address}) {
    await session.chooseServer(readServerAddress(address).origin);
    setChanging(false);
  }

  return (
    <>
      <Button
        compact
        variant="tonal"
        icon={ServerIcon}
        label={t('accounts.server.current', {host: hostOf(server)})}
        onPress={() => setChanging(true)}
      />
      <Sheet
        visible={isChanging}
        onClose={() => setChanging(false)}
        title={t('accounts.server.change')}>
        <Form
          schema={addressInput}
          initialValues={{address: server}}
          check={checkAddress}
          onSubmit={change}>
          <FormField
            submits
            name="address"
            kind="url"
            label={t('accounts.server.address')}
            hint={t('accounts.server.warning')}
          />
          <SubmitButton label={t('accounts.server.use')} />
        </Form>
      </Sheet>
    </>
  );
}
