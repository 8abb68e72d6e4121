import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import {useDispatch} from 'react-redux';
import Banner from '../../../components/ui/Banner';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import {confirm} from '../../../components/ui/confirm';
import ProgressBar from '../../../components/ui/ProgressBar';
import QueryState from '../../../components/ui/QueryState';
import Text from '../../../components/ui/Text';
import useErrorText from '../../../hooks/useErrorText';
import {useHealthQuery} from '../../../store/accounts';
import {
  issueCredentials,
  issueCredentialsFile,
  useInvitationSummaryQuery,
} from '../../../store/consoleInvitations';
import useCloseWarning from '../../../hooks/useCloseWarning';
import {saveFile} from '../../../platform/saveFile';
import Page from '../parts/Page';
import Row from '../parts/Row';

/** `kind` is `issue` or `reissue`; `count` is how many people it would reach. */
function Batch({kind, count, hasMail, disabled, onIssue}) {
  const {t} = useTranslation('console');
  const offer = (channel, icon, isMain) => (
    <Button
      icon={icon}
      variant={isMain && kind === 'issue' ? 'primary' : 'secondary'}
      label={t(`events.credentials.${kind}.${channel}`)}
      disabled={disabled}
      onPress={() => onIssue(kind, channel, count)}
    />
  );
  return (
    <Card title={t(`events.credentials.${kind}.title`)}>
      <Text weight={600}>
        {count > 0
          ? t(`events.credentials.${kind}.count`, {total: count})
          : t(`events.credentials.${kind}.nobody`)}
      </Text>
      <Text color="muted">{t(`events.credentials.${kind}.hint`)}</Text>
      {count > 0 && (
        <Row>
          {hasMail && offer('mail', EnvelopeIcon, true)}
          {offer('file', ArrowDownTrayIcon, !hasMail)}
        </Row>
      )}
    </Card>
  );
}

export default function Credentials({event}) {
  const {t} = useTranslation('console');
  const {errorText} = useErrorText();
  const dispatch = useDispatch();
  const summary = useInvitationSummaryQuery({eventId: event.id});
  const hasMail = useHealthQuery().data?.mail;
  const [busy, setBusy] = useState(false);
  const [notice, setNotice] = useState();
  useCloseWarning(busy);

  async function asFile(options) {
    const file = await dispatch(issueCredentialsFile(event.id, options));
    const save = () =>
      saveFile({
        name: `credentials ${event.name}.csv`,
        type: 'text/csv',
        bytes: file,
      });
    save();
    return {
      message: t('events.credentials.saved'),
      // The browser's save dialog may have been cancelled.
      action: {label: t('events.credentials.saveAgain'), onPress: save},
    };
  }

  async function byMail(options) {
    const {items} = await dispatch(
      issueCredentials(event.id, {...options, send: 'mail'}),
    );
    const total = items.filter(item => !item.refused).length;
    return {message: t('events.credentials.queued', {total})};
  }

  async function issue(kind, channel, total) {
    const reissue = kind === 'reissue';
    const agreed = await confirm({
      title: t(`events.credentials.${kind}.confirm`),
      message: [
        t(`events.credentials.${kind}.count`, {total}),
        reissue && t('events.credentials.reissue.warning'),
        t(`events.credentials.warning.${channel}`),
      ]
        .filter(Boolean)
        .join(' '),
      confirmLabel: t(`events.credentials.go.${channel}`),
      danger: reissue,
    });
    if (!agreed) {
      return;
    }
    setNotice(undefined);
    setBusy(true);
    try {
      const done = await (channel === 'mail' ? byMail : asFile)({reissue});
      setNotice({tone: 'success', ...done});
    } catch (error) {
      const message = `${errorText(error)} ${t('events.credentials.failed')}`;
      setNotice({tone: 'danger', message});
    } finally {
      setBusy(false);
    }
  }

  const shared = {hasMail, disabled: busy, onIssue: issue};
  return (
    <Page
      narrow
      title={t('events.credentials.title')}
      intro={t('events.credentials.intro')}>
      {busy && <ProgressBar label={t('events.credentials.working')} />}
      {notice && <Banner {...notice} />}
      <QueryState query={summary} skeleton="rows" isEmpty={() => false}>
        {({withoutCredentials, unusedCredentials}) => (
          <>
            <Batch kind="issue" count={withoutCredentials} {...shared} />
            <Batch kind="reissue" count={unusedCredentials} {...shared} />
          </>
        )}
      </QueryState>
      {hasMail === false && (
        <Text color="muted">{t('events.credentials.noMail')}</Text>
      )}
    </Page>
  );
}
