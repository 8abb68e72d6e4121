import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {draftInput} from '@exhibition/rules/stands';
import SharedForm from '../../../components/SharedForm';
import {toast} from '../../../components/ui/toast';
import {
  usePublishStandMutation,
  useSaveDraftMutation,
} from '../../../store/standEditor';
import DraftGate from './DraftGate';
import {standValues} from './standValues';
import Workbench from './Workbench';

function StandForm({draft, ids, reread}) {
  const {t} = useTranslation();
  const [saveDraft] = useSaveDraftMutation();
  const [publish] = usePublishStandMutation();
  const [isPreviewing, setPreviewing] = useState(false);
  const afterSave = useRef(null);

  // An untouched category is left out, since the organiser may have deleted it meanwhile.
  const write = ({category, ...rest}) =>
    saveDraft({
      ...ids,
      data: category === draft.category ? rest : {...rest, category},
    }).unwrap();

  // Each button saves the draft first, and then does its own part.
  const then = step => () => {
    afterSave.current = step;
  };
  const actions = {
    save: {
      label: t('stands.editor.save'),
      variant: 'secondary',
      before: then(() => toast.success(t('stands.editor.saved'))),
    },
    preview: {
      label: t('stands.editor.saveAndPreview'),
      variant: 'secondary',
      before: then(() => setPreviewing(true)),
    },
    publish: {
      label: t('stands.editor.publish'),
      before: then(async ({version}) => {
        await publish({...ids, version}).unwrap();
        setPreviewing(false);
        toast.success(t('stands.editor.published'));
      }),
    },
  };

  return (
    <SharedForm
      schema={draftInput}
      record={draft}
      valuesOf={standValues}
      write={write}
      reread={reread}
      onSaved={saved => afterSave.current(saved)}
      style={styles.form}>
      {form => (
        <Workbench
          {...{form, draft, ids, actions, isPreviewing, setPreviewing}}
        />
      )}
    </SharedForm>
  );
}

export default function StandEditor() {
  const {t} = useTranslation();
  return (
    <DraftGate title={t('stands.editor.title')}>
      {own => <StandForm {...own} />}
    </DraftGate>
  );
}

const styles = StyleSheet.create({form: {flex: 1}});
