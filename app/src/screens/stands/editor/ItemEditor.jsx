import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import QuestionMarkCircleIcon from 'react-native-heroicons/outline/QuestionMarkCircleIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import OfflineStrip from '../../../components/OfflineStrip';
import SharedForm from '../../../components/SharedForm';
import Banner from '../../../components/ui/Banner';
import Card from '../../../components/ui/Card';
import {confirm} from '../../../components/ui/confirm';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import Screen from '../../../components/ui/Screen';
import {toast} from '../../../components/ui/toast';
import useErrorText from '../../../hooks/useErrorText';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import useOnline from '../../../hooks/useOnline';
import {
  useDeleteStandItemMutation,
  useSaveStandItemMutation,
} from '../../../store/standEditor';
import {space} from '../../../theme';
import DraftGate from './DraftGate';
import EditConflicts from './EditConflicts';
import FormActions from './FormActions';
import {picking} from './standValues';
import useUploading from './useUploading';

function ItemPage({
  form,
  list,
  title,
  record,
  isGone,
  isDone,
  onDelete,
  Fields,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useOnline();
  const [isUploading, onBusyChange] = useUploading();
  useLeaveGuard(!isDone && (form.isEdited || isUploading));
  useEffect(() => {
    if (isDone) {
      navigation.popTo('StandEditor');
    }
  }, [isDone, navigation]);

  const remove = onDelete && (
    <IconButton
      variant="onNavy"
      icon={TrashIcon}
      label={t(`stands.editor.${list}.delete`)}
      disabled={!isOnline}
      onPress={onDelete}
    />
  );
  const header = (
    <>
      <Header title={title} onBack={navigation.goBack} actions={remove} />
      <OfflineStrip message={t('stands.editor.offline')} />
    </>
  );
  const footer = (
    <>
      {isGone && (
        <Banner tone="warning" message={t('stands.editor.deletedMeanwhile')} />
      )}
      <EditConflicts {...form} />
      <FormActions
        actions={[{label: t(`stands.editor.${list}.save`)}]}
        isUploading={isUploading}
        hasConflicts={form.conflicts.length > 0}
      />
    </>
  );
  return (
    <Screen width="form" header={header} footer={footer}>
      <Card style={styles.card}>
        <Fields record={record} onBusyChange={onBusyChange} />
      </Card>
    </Screen>
  );
}

function ItemForm({
  id,
  list,
  title,
  schema,
  blank,
  Fields,
  draft,
  ids,
  reread,
}) {
  const {t} = useTranslation();
  const {errorText} = useErrorText();
  const navigation = useNavigation();
  const [saveItem] = useSaveStandItemMutation();
  const [deleteItem, deleting] = useDeleteStandItemMutation();
  const [isDone, setDone] = useState(false);
  const findIn = stand => stand[list].find(item => item.id === id);
  const current = findIn(draft);
  // The form outlives the item: if a colleague deletes it, saving adds it again.
  const [opened, setOpened] = useState(id ? current : blank);
  if (current && current !== opened) {
    setOpened(current);
  }

  if (!opened) {
    return (
      <Screen
        width="form"
        header={<Header title={title} onBack={navigation.goBack} />}>
        <EmptyState
          icon={QuestionMarkCircleIcon}
          title={t('errors.not_found')}
        />
      </Screen>
    );
  }

  function finish(message) {
    toast.success(message);
    setDone(true);
  }

  async function remove() {
    const isSure = await confirm({
      title: t('stands.editor.deleteQuestion', {
        name: current.name ?? current.title,
      }),
      message: t('stands.editor.deleteEffect'),
      confirmLabel: t('stands.editor.deleteAction'),
      icon: TrashIcon,
      danger: true,
    });
    if (isSure) {
      await deleteItem({...ids, list, id})
        .unwrap()
        .then(
          () => finish(t(`stands.editor.${list}.deleted`)),
          error => toast.error(errorText(error)),
        );
    }
  }

  const isGone = Boolean(id) && !current && !deleting.isLoading && !isDone;
  return (
    <SharedForm
      schema={schema}
      record={opened}
      valuesOf={picking(Object.keys(blank))}
      write={data => saveItem({...ids, list, id: current?.id, data}).unwrap()}
      reread={async () =>
        findIn(await reread()) ?? Promise.reject({error: 'not_found'})
      }
      onSaved={() => finish(t(`stands.editor.${list}.saved`))}
      style={styles.form}>
      {form => (
        <ItemPage
          {...{form, list, title, isGone, isDone, Fields}}
          record={opened}
          onDelete={current && remove}
        />
      )}
    </SharedForm>
  );
}

/** Adds to a stand's `list`, or edits its item `id`. `blank` holds the editable fields of a new one. */
export default function ItemEditor({id, list, ...props}) {
  const {t} = useTranslation();
  const title = t(
    id ? `stands.editor.${list}.edit` : `stands.editor.${list}.add`,
  );
  return (
    <DraftGate title={title}>
      {own => <ItemForm key={id} {...{id, list, title}} {...props} {...own} />}
    </DraftGate>
  );
}

const styles = StyleSheet.create({form: {flex: 1}, card: {gap: space.lg}});
