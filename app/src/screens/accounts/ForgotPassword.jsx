import {useTranslation} from 'react-i18next';
import {addressInput} from '@exhibition/rules/accounts';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Form from '../../components/ui/Form';
import FormField from '../../components/ui/FormField';
import SubmitButton from '../../components/ui/SubmitButton';
import {useForgotPasswordMutation, useHealthQuery} from '../../store/accounts';
import AccountPanel from './AccountPanel';

export default function ForgotPassword({navigation, route}) {
  const {t} = useTranslation();
  const {data: health} = useHealthQuery();
  const [request, {isSuccess, originalArgs}] = useForgotPasswordMutation();
  const hasNoMail = health?.mail === false;
  const isAsking = !hasNoMail && !isSuccess;

  return (
    <AccountPanel
      title={t('accounts.forgot.title')}
      subtitle={isAsking ? t('accounts.forgot.subtitle') : undefined}>
      {hasNoMail && <Banner message={t('accounts.forgot.askOrganiser')} />}
      {isSuccess && (
        <Banner
          tone="success"
          message={t('accounts.forgot.sent', {email: originalArgs.email})}
        />
      )}
      {isAsking && (
        <Form
          schema={addressInput}
          initialValues={{email: String(route.params?.email ?? '')}}
          onSubmit={input => request(input).unwrap()}>
          <FormField
            submits
            name="email"
            kind="email"
            label={t('accounts.email')}
          />
          <SubmitButton label={t('accounts.forgot.send')} />
        </Form>
      )}
      <Button
        variant={isAsking ? 'text' : 'secondary'}
        label={t('accounts.backToSignIn')}
        onPress={() => navigation.popTo('SignIn', undefined, {merge: true})}
      />
    </AccountPanel>
  );
}
