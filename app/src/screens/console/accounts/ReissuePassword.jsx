import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {addressInput} from '@exhibition/rules/accounts';
import Card from '../../../components/ui/Card';
import {confirm} from '../../../components/ui/confirm';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import SubmitButton from '../../../components/ui/SubmitButton';
import useSession from '../../../hooks/useSession';
import {useReissuePasswordMutation} from '../../../store/consoleEvents';
import Page from '../parts/Page';
import SecretDialog from '../parts/SecretDialog';

export default function ReissuePassword() {
  const {t} = useTranslation('console');
  const {user} = useSession();
  const [reissue] = useReissuePasswordMutation();
  const [issued, setIssued] = useState();

  // It would sign the admin out before the new password could be read.
  const check = ({email}) =>
    email === user.email ? {email: {code: 'own_account'}} : undefined;

  async function submit({email}, form) {
    const agreed = await confirm({
      title: t('accounts.reissue.confirmTitle'),
      message: t('accounts.reissue.confirmMessage', {email}),
      confirmLabel: t('accounts.reissue.confirm'),
      danger: true,
    });
    if (agreed) {
      setIssued(await reissue({email}).unwrap());
      form.resetForm();
    }
  }

  return (
    <Page
      narrow
      title={t('accounts.reissue.title')}
      intro={t('accounts.reissue.intro')}>
      <Card>
        <Form
          schema={addressInput}
          initialValues={{email: ''}}
          check={check}
          describeError={({error}) =>
            error === 'not_found' ? t('accounts.reissue.unknown') : undefined
          }
          onSubmit={submit}>
          <FormField
            name="email"
            kind="email"
            autoComplete="off"
            label={t('events.invitee.email')}
            submits
          />
          <SubmitButton label={t('accounts.reissue.submit')} />
        </Form>
      </Card>
      {issued && (
        <SecretDialog issued={issued} onClose={() => setIssued(undefined)} />
      )}
    </Page>
  );
}
