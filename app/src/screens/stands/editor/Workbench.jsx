import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import OfflineStrip from '../../../components/OfflineStrip';
import Header from '../../../components/ui/Header';
import IconButton from '../../../components/ui/IconButton';
import Pills from '../../../components/ui/Pills';
import Screen from '../../../components/ui/Screen';
import {columnStyle} from '../../../components/ui/screenWidth';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import useLeaveGuard from '../../../hooks/useLeaveGuard';
import useWide from '../../../hooks/useWide';
import {useCategoriesQuery} from '../../../store/standEditor';
import {colors, radii, space} from '../../../theme';
import Checklist from './Checklist';
import EditConflicts from './EditConflicts';
import FormActions from './FormActions';
import ItemList from './ItemList';
import Preview from './Preview';
import StandFields from './StandFields';
import {typedStand} from './standValues';
import useUploading from './useUploading';
import Visibility from './Visibility';

const PARTS = ['stand', 'products', 'documents'];

function stateOf({published, hasChanges}, isEdited) {
  if (isEdited) {
    return 'unsaved';
  }
  if (!published) {
    return 'hidden';
  }
  return hasChanges ? 'changed' : 'published';
}

/** The editor's page: the form or a list, with the preview beside it or in a sheet. */
export default function Workbench({
  form,
  draft,
  ids,
  actions,
  isPreviewing,
  setPreviewing,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useWide();
  const categories =
    useCategoriesQuery(
      {eventId: ids.eventId},
      {refetchOnMountOrArgChange: true},
    ).data?.items ?? [];
  const [part, setPart] = useState('stand');
  const [language, setLanguage] = useState();
  const [isUploading, onBusyChange] = useUploading();
  const stand = useMemo(
    () => typedStand(draft, form.values),
    [draft, form.values],
  );
  useLeaveGuard(form.isEdited || isUploading);

  const state = stateOf(draft, form.isEdited);
  const preview = <Preview stand={stand} language={language} />;
  const footerWith = (...shown) => (
    <>
      <EditConflicts {...form} categories={categories} />
      <FormActions
        actions={shown}
        isUploading={isUploading}
        hasConflicts={form.conflicts.length > 0}
      />
    </>
  );
  const header = (
    <>
      <Header
        title={t('stands.editor.title')}
        subtitle={t(`stands.editor.state.${state}`)}
        onBack={navigation.goBack}
        actions={
          !isWide && (
            <IconButton
              variant="onNavy"
              icon={EyeIcon}
              label={t('stands.editor.preview')}
              onPress={() => setPreviewing(true)}
            />
          )
        }
      />
      <OfflineStrip message={t('stands.editor.offline')} />
    </>
  );
  // Products and documents save by themselves, so beside them the buttons show only while there is more to publish.
  const hasFooter = part === 'stand' || state !== 'published';

  return (
    <Screen
      scroll={false}
      header={header}
      footer={
        hasFooter &&
        footerWith(isWide ? actions.save : actions.preview, actions.publish)
      }>
      <View style={[columnStyle('wide'), styles.columns]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}>
          <Pills
            label={t('stands.editor.title')}
            options={PARTS.map(value => ({
              value,
              label: t(`stands.editor.parts.${value}`),
            }))}
            value={part}
            onChange={setPart}
          />
          {/* Only hidden, so that an upload goes on behind another part. */}
          <View style={[styles.cards, part !== 'stand' && styles.hidden]}>
            <Checklist stand={stand} categories={categories} />
            <StandFields
              {...{stand, categories, onBusyChange}}
              onLanguage={setLanguage}
            />
            {draft.published && <Visibility ids={ids} />}
          </View>
          {part !== 'stand' && (
            <ItemList key={part} list={part} draft={draft} ids={ids} />
          )}
        </ScrollView>
        {isWide && (
          <View style={styles.pane}>
            <Text heading={2} variant="pill" color="muted">
              {t('stands.editor.previewHint')}
            </Text>
            <View style={styles.device}>{preview}</View>
          </View>
        )}
      </View>
      <Sheet
        tall
        scroll={false}
        visible={isPreviewing && !isWide}
        onClose={() => setPreviewing(false)}
        title={t('stands.editor.preview')}
        footer={footerWith(actions.publish)}>
        {preview}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
  content: {gap: space.lg, padding: space.lg, paddingBottom: space.xxxl},
  cards: {gap: space.lg},
  hidden: {display: 'none'},
  pane: {width: 420, gap: space.sm, padding: space.lg, paddingBottom: 0},
  device: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sheet,
  },
});
