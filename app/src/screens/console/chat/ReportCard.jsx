import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import PaperClipIcon from 'react-native-heroicons/outline/PaperClipIcon';
import {dotted} from '@exhibition/rules/formats';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import {confirm} from '../../../components/ui/confirm';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import useTime from '../../../hooks/useTime';
import {fileSource} from '../../../services/files';
import {useRevokeInvitationMutation} from '../../../store/consoleInvitations';
import {useResolveReportMutation} from '../../../store/consoleReports';
import {colors, radii, space} from '../../../theme';
import Row from '../parts/Row';

const describe = ({name, company, email}) => dotted([name, company, email]);

function ReportedMessage({sender, message: {text, attachment, createdAt}}) {
  const {formatWithZone} = useTime();
  return (
    <View style={styles.message}>
      <Text userText weight={600}>
        {describe(sender)}
      </Text>
      {Boolean(text) && (
        <Text userText selectable variant="input">
          {text}
        </Text>
      )}
      {attachment && (
        <Button
          compact
          variant="secondary"
          icon={PaperClipIcon}
          label={attachment.name}
          onPress={() => Linking.openURL(fileSource(attachment.url).uri)}
        />
      )}
      <Text variant="caption" color="muted">
        {formatWithZone(createdAt)}
      </Text>
    </View>
  );
}

export default function ReportCard({eventId, report}) {
  const {t} = useTranslation('console');
  const {errorText} = useErrorText();
  const [resolve, resolving] = useResolveReportMutation();
  const [revoke, revoking] = useRevokeInvitationMutation();
  const {id, reason, note, resolved, reporter, sender} = report;
  const isRevoked = sender.status === 'revoked';
  const run = request =>
    request.unwrap().catch(error => toast.error(errorText(error)));

  async function revokeSender() {
    const isSure = await confirm({
      title: t('chat.reports.revokeTitle', {name: sender.name}),
      message: t('chat.reports.revokeMessage'),
      confirmLabel: t('chat.reports.revoke'),
      danger: true,
    });
    if (isSure) {
      await run(revoke({eventId, id: sender.invitationId}));
    }
  }

  return (
    <Card
      title={t(`chat.reports.reason.${reason}`)}
      end={
        isRevoked && <Tag tone="danger" label={t('chat.reports.revoked')} />
      }>
      <ReportedMessage {...report} />
      <Text color="muted">
        {t('chat.reports.by', {person: describe(reporter)})}
      </Text>
      {Boolean(note) && <Text userText>{note}</Text>}
      <Row>
        <Button
          compact
          label={t(resolved ? 'chat.reports.reopen' : 'chat.reports.resolve')}
          busy={resolving.isLoading}
          onPress={() => run(resolve({eventId, id, resolved: !resolved}))}
        />
        {!isRevoked && (
          <Button
            compact
            variant="secondary"
            label={t('chat.reports.revoke')}
            busy={revoking.isLoading}
            onPress={revokeSender}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'flex-start',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
});
