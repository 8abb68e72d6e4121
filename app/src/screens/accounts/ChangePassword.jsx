import {useTranslation} from 'react-i18next';
import {passwordChangeInput} from '@exhibition/rules/accounts';
import OfflineStrip from '../../components/OfflineStrip';
import Card from '../../components/ui/Card';
import Form from '../../components/ui/Form';
import FormField from '../../components/ui/FormField';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import SubmitButton from '../../components/ui/SubmitButton';
import Text from '../../components/ui/Text';
import {toast} from '../../components/ui/toast';
import {session} from '../../services/session';
import NewPasswordField from './NewPasswordField';

const schema = passwordChangeInput.shape({
  currentPassword: passwordChangeInput.fields.currentPassword.required(),
});

export default function ChangePassword({navigation}) {
  const {t} = useTranslation();

  async function save(input) {
    await session.changePassword(input);
    toast.success(t('accounts.changePassword.done'));
    navigation.goBack();
  }

  const header = (
    <>
      <Header
        title={t('accounts.changePassword.title')}
        onBack={navigation.goBack}
      />
      <OfflineStrip message={t('errors.offline')} />
    </>
  );
  return (
    <Screen header={header} width="form">
      <Card>
        <Text color="muted">{t('accounts.changePassword.effect')}</Text>
        <Form
          schema={schema}
          initialValues={{currentPassword: '', password: ''}}
          onSubmit={save}>
          <FormField
            name="currentPassword"
            kind="password"
            label={t('accounts.changePassword.current')}
          />
          <NewPasswordField />
          <SubmitButton label={t('accounts.newPassword.save')} />
        </Form>
      </Card>
    </Screen>
  );
}
