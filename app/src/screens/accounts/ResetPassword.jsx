import {useTranslation} from 'react-i18next';
import {passwordChangeInput} from '@exhibition/rules/accounts';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Form from '../../components/ui/Form';
import SubmitButton from '../../components/ui/SubmitButton';
import {toast} from '../../components/ui/toast';
import {session} from '../../services/session';
import {useResetPasswordMutation} from '../../store/accounts';
import AccountPanel from './AccountPanel';
import NewPasswordField from './NewPasswordField';

export default function ResetPassword({navigation, route}) {
  const {t} = useTranslation();
  const [reset, {error}] = useResetPasswordMutation();
  const token = route.params?.token;
  const isSpent = !token || Boolean(error?.fields?.token);
  const toSignIn = () => navigation.popTo('SignIn');

  async function save({password}) {
    await reset({token, password}).unwrap();
    // A reset signs out every device, and this may be one of them.
    await session.verify().catch(() => {});
    toast.success(t('accounts.reset.done'));
    toSignIn();
  }

  return (
    <AccountPanel title={t('accounts.reset.title')}>
      {isSpent ? (
        <>
          <Banner tone="warning" message={t('accounts.reset.spent')} />
          <Button
            label={t('accounts.reset.again')}
            onPress={() => navigation.replace('ForgotPassword')}
          />
        </>
      ) : (
        <Form
          schema={passwordChangeInput}
          initialValues={{password: ''}}
          onSubmit={save}>
          <NewPasswordField />
          <SubmitButton label={t('accounts.newPassword.save')} />
        </Form>
      )}
      <Button
        variant="text"
        label={t('accounts.backToSignIn')}
        onPress={toSignIn}
      />
    </AccountPanel>
  );
}
