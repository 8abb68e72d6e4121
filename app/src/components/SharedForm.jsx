import {getIn} from 'formik';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {hasEdits, mergeEdits} from '@exhibition/rules/merge';
import Form from './ui/Form';

const STALE = {error: 'stale_version'};

/**
 * A `Form` for a `record` that colleagues may change meanwhile. What they save joins what is
 * typed here, and where both changed one field, saving waits until the person has chosen.
 *
 * `valuesOf(record)` gives the editable fields. `write(values)` saves them and `reread()` fetches
 * `record` anew; both give the record. `children` gets `{values, isEdited, conflicts, settle}`.
 */
export default function SharedForm({
  record,
  valuesOf,
  write,
  reread,
  onSaved,
  children,
  ...props
}) {
  const {t} = useTranslation('app');
  const form = useRef(null);
  const [base, setBase] = useState(record);
  const [clashes, setClashes] = useState([]);
  const [isSaving, setSaving] = useState(false);

  const takeIn = useEffectEvent(theirs => {
    const {merged, conflicts} = mergeEdits(
      valuesOf(base),
      form.current.values,
      valuesOf(theirs),
    );
    form.current.setValues(merged);
    setBase(theirs);
    setClashes(known => [
      ...known.filter(old => !conflicts.some(({path}) => path === old.path)),
      ...conflicts,
    ]);
  });

  // During a save the news may be our own, which `save` takes in itself.
  const hasNews =
    !isSaving &&
    (record.version > base.version ||
      (record.version === base.version &&
        hasEdits(valuesOf(base), valuesOf(record))));
  useEffect(() => {
    if (hasNews) {
      takeIn(record);
    }
  }, [hasNews, record]);

  const openConflicts = values =>
    clashes
      .map(({path}) => ({
        path,
        mine: getIn(values, path),
        theirs: getIn(valuesOf(base), path),
      }))
      .filter(({mine, theirs}) => hasEdits(mine, theirs));

  async function writeOnto(known, values) {
    try {
      return await write({...values, version: known.version});
    } catch (failure) {
      if (failure.error !== STALE.error) {
        throw failure;
      }
      const theirs = await reread();
      const {merged, conflicts} = mergeEdits(
        valuesOf(known),
        values,
        valuesOf(theirs),
      );
      if (conflicts.length > 0) {
        throw failure;
      }
      return writeOnto(theirs, merged);
    }
  }

  async function save(values) {
    const typed = form.current.values;
    if (openConflicts(typed).length > 0) {
      throw STALE;
    }
    setSaving(true);
    try {
      const saved = await writeOnto(base, values);
      // Whatever was typed while the save travelled stays.
      form.current?.setValues(
        now => mergeEdits(typed, now, valuesOf(saved)).merged,
      );
      setBase(saved);
      setClashes([]);
      await onSaved(saved);
    } finally {
      setSaving(false);
    }
  }

  function settle(path, value) {
    form.current.setFieldValue(path, value ?? '');
    setClashes(known => known.filter(clash => clash.path !== path));
  }

  return (
    <Form
      innerRef={form}
      initialValues={valuesOf(base)}
      onSubmit={save}
      describeError={({error}) =>
        error === STALE.error && t('common.conflict.unsaved')
      }
      {...props}>
      {({values}) =>
        children({
          values,
          isEdited: hasEdits(valuesOf(base), values),
          conflicts: openConflicts(values),
          settle,
        })
      }
    </Form>
  );
}
