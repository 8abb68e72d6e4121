import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {codeInput} from '@exhibition/rules/cards';
import Card from '../../../components/ui/Card';
import Form from '../../../components/ui/Form';
import FormField from '../../../components/ui/FormField';
import SubmitButton from '../../../components/ui/SubmitButton';
import {toast} from '../../../components/ui/toast';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useSession from '../../../hooks/useSession';
import {useStartSwapMutation} from '../../../store/cards';
import Viewfinder from './Viewfinder';

/** Swaps cards by a code, scanned or typed, and opens the new contact. */
export default function Scanner() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useSession();
  const {eventId, live} = useCurrentEvent();
  const [startSwap] = useStartSwapMutation();

  async function swapBy(code) {
    const {fromUserId, toUserId} = await startSwap({eventId, code}).unwrap();
    toast.success(t('cards.swap.done'));
    navigation.navigate('Contact', {
      userId: fromUserId === user.id ? toUserId : fromUserId,
    });
  }

  return (
    <Card>
      <Viewfinder disabled={!live} onCode={swapBy} />
      <Form
        schema={codeInput}
        initialValues={{code: ''}}
        onSubmit={({code}, {resetForm}) =>
          swapBy(code).then(() => resetForm())
        }>
        <FormField
          name="code"
          kind="code"
          label={t('cards.scan.code')}
          hint={t('cards.scan.codeHint')}
          disabled={!live}
          submits
        />
        <SubmitButton
          variant="tonal"
          label={t('cards.scan.submit')}
          disabled={!live}
        />
      </Form>
    </Card>
  );
}
