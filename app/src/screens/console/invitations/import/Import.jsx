import {useNavigation} from '@react-navigation/native';
import {useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';
import {INVITEE_FILE, MB} from '@exhibition/rules/limits';
import Banner from '../../../../components/ui/Banner';
import Button from '../../../../components/ui/Button';
import Card from '../../../../components/ui/Card';
import EmptyState from '../../../../components/ui/EmptyState';
import ProgressBar from '../../../../components/ui/ProgressBar';
import Text from '../../../../components/ui/Text';
import useErrorText from '../../../../hooks/useErrorText';
import {space} from '../../../../theme';
import useCloseWarning from '../../../../hooks/useCloseWarning';
import {chooseFile} from '../../../../platform/pickers.web';
import {saveFile} from '../../../../platform/saveFile';
import Page from '../../parts/Page';
import Row from '../../parts/Row';
import FileLayout from './FileLayout';
import ImportedRows from './ImportedRows';
import {sampleFile} from './sampleFile';
import useImport from './useImport';

const LIMITS = {megabytes: INVITEE_FILE.bytes / MB, rows: INVITEE_FILE.rows};

function groupByOutcome(items = []) {
  const groups = {};
  items.forEach(item => (groups[item.outcome] ??= []).push(item));
  return groups;
}

function Refused({error, onRetry}) {
  const {t} = useTranslation('console');
  const {errorText} = useErrorText();
  const cause = error.error === 'file_too_large' ? 'too_large' : error.cause;
  return cause ? (
    <Banner
      tone="danger"
      message={t(`events.import.refusal.${cause}`, LIMITS)}
    />
  ) : (
    <Banner
      tone="danger"
      message={errorText(error)}
      action={{label: t('app:common.retry'), onPress: onRetry}}
    />
  );
}

export default function Import({event}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  const run = useImport(event.id);
  const {stage, file, layout, items, error, progress} = run;
  const [view, setView] = useState('all');
  const rowsRef = useRef();
  const byOutcome = useMemo(() => groupByOutcome(items), [items]);
  const count = outcome => byOutcome[outcome]?.length ?? 0;
  const counts = {added: count('new'), updated: count('updated')};
  const changes = counts.added + counts.updated;
  const isBusy = stage === 'reading' || stage === 'saving';
  useCloseWarning(stage === 'saving');

  function showInvalid() {
    setView('invalid');
    rowsRef.current.scrollIntoView();
  }

  async function pick() {
    const picked = await chooseFile('.csv,.tsv,.txt,.xlsx,.xls');
    if (picked) {
      setView('all');
      await run.open(picked);
    }
  }

  const sample = (
    <Button
      variant="secondary"
      icon={ArrowDownTrayIcon}
      label={t('events.import.sample')}
      onPress={() =>
        saveFile({name: 'invitees.csv', type: 'text/csv', bytes: sampleFile(t)})
      }
    />
  );

  return (
    <Page
      title={t('events.import.title')}
      intro={t('events.import.intro')}
      actions={sample}>
      {stage === 'empty' ? (
        <Card>
          <EmptyState
            icon={TableCellsIcon}
            title={t('events.import.startTitle')}
            hint={t('events.import.startHint', LIMITS)}
            action={{label: t('events.import.choose'), onPress: pick}}
          />
        </Card>
      ) : (
        <Card title={file?.name}>
          {isBusy && (
            <ProgressBar
              progress={progress && progress.done / progress.total}
              label={
                progress
                  ? t(`events.import.progress.${stage}`, progress)
                  : t('events.import.progress.sending')
              }
            />
          )}
          {error && (
            <Refused
              error={error}
              onRetry={items ? run.save : () => run.choose({})}
            />
          )}
          {stage === 'preview' && items && !error && (
            <Text aria-live="polite">
              {t(
                changes > 0
                  ? 'events.import.preview'
                  : 'events.import.noChanges',
                counts,
              )}
            </Text>
          )}
          {stage === 'done' && (
            <Banner
              tone="success"
              message={t('events.import.done', counts)}
              action={{
                label: t('events.import.toCredentials'),
                onPress: () =>
                  navigation.navigate('Credentials', {eventId: event.id}),
              }}
            />
          )}
          {!isBusy && count('invalid') > 0 && (
            <Banner
              tone="warning"
              message={t('events.import.leftOut', {total: count('invalid')})}
              action={{
                label: t('events.import.showInvalid'),
                onPress: showInvalid,
              }}
            />
          )}
          <Row>
            {stage !== 'done' && changes > 0 && (
              <Button
                label={t('events.import.save', {count: changes})}
                disabled={isBusy}
                onPress={run.save}
              />
            )}
            <Button
              variant="secondary"
              label={t('events.import.chooseAnother')}
              disabled={stage === 'saving'}
              onPress={pick}
            />
          </Row>
        </Card>
      )}
      {layout && stage !== 'done' && (
        <FileLayout
          layout={layout}
          options={run.options}
          disabled={stage === 'saving'}
          onChoose={run.choose}
        />
      )}
      {items?.length > 0 && (
        <View ref={rowsRef} style={styles.rows}>
          <ImportedRows
            items={items}
            byOutcome={byOutcome}
            view={view}
            onView={setView}
          />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({rows: {gap: space.md}});
