import {useTranslation} from 'react-i18next';
import {signInInput} from '@exhibition/rules/accounts';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Form from '../../components/ui/Form';
import FormField from '../../components/ui/FormField';
import SubmitButton from '../../components/ui/SubmitButton';
import useEntryErrorText from '../../hooks/useEntryErrorText';
import useSession from '../../hooks/useSession';
import {canChooseServer} from '../../platform/serverAddress';
import {session} from '../../services/session';
import AccountPanel from './AccountPanel';
import ServerChoice from './ServerChoice';

export default function SignIn({navigation, route}) {
  const {t} = useTranslation();
  const {wasForced} = useSession();
  const describeError = useEntryErrorText();
  const {email = '', server} = route.params ?? {};

  return (
    <AccountPanel
      title={t('accounts.signIn.title')}
      subtitle={t('accounts.signIn.subtitle')}>
      {wasForced && <Banner message={t('accounts.signIn.ended')} />}
      <Form
        enableReinitialize
        schema={signInInput}
        initialValues={{email: String(email), password: ''}}
        describeError={describeError}
        onSubmit={session.signIn}>
        {({values}) => (
          <>
            <FormField name="email" kind="email" label={t('accounts.email')} />
            <FormField
              submits
              name="password"
              kind="password"
              label={t('accounts.password')}
            />
            <SubmitButton label={t('accounts.signIn.title')} />
            <Button
              variant="text"
              label={t('accounts.forgot.link')}
              onPress={() =>
                navigation.navigate('ForgotPassword', {
                  email: values.email || undefined,
                })
              }
            />
          </>
        )}
      </Form>
      {canChooseServer && <ServerChoice invited={server && String(server)} />}
    </AccountPanel>
  );
}
