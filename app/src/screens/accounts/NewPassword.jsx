import {useTranslation} from 'react-i18next';
import {passwordChangeInput} from '@exhibition/rules/accounts';
import Button from '../../components/ui/Button';
import Form from '../../components/ui/Form';
import SubmitButton from '../../components/ui/SubmitButton';
import {session} from '../../services/session';
import AccountPanel from './AccountPanel';
import NewPasswordField from './NewPasswordField';
import useSignOut from './useSignOut';

export default function NewPassword() {
  const {t} = useTranslation();
  const signOut = useSignOut();
  return (
    <AccountPanel
      title={t('accounts.newPassword.title')}
      subtitle={t('accounts.newPassword.subtitle')}>
      <Form
        schema={passwordChangeInput}
        initialValues={{password: ''}}
        onSubmit={session.changePassword}>
        <NewPasswordField />
        <SubmitButton label={t('accounts.newPassword.save')} />
      </Form>
      <Button variant="text" label={t('accounts.signOut')} onPress={signOut} />
    </AccountPanel>
  );
}
