import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {LANGUAGES} from '@exhibition/rules/languages';
import {languagesOf} from '@exhibition/rules/seminars';
import {LANGUAGE_OPTIONS} from '../../../components/languageOptions';
import Chip from '../../../components/ui/Chip';
import Field from '../../../components/ui/Field';
import IconButton from '../../../components/ui/IconButton';
import Select from '../../../components/ui/Select';
import useFormField from '../../../components/ui/useFormField';
import {space} from '../../../theme';
import Row from '../parts/Row';
import InviteeSearch from './InviteeSearch';
import {joinInterpreters, splitInterpreters, splitList} from './seminarValues';

function Hosts({event, nameOf, onPick}) {
  const {t} = useTranslation('console');
  const {value, error, onChange} = useFormField('hostIds');
  const ids = splitList(value);
  return (
    <Field
      label={t('seminars.form.hosts')}
      hint={t('seminars.form.hostsHint')}
      error={error}>
      {ids.length > 0 && (
        <Row>
          {ids.map(id => (
            <Chip
              key={id}
              label={nameOf(id)}
              onRemove={() => onChange(ids.filter(one => one !== id).join())}
            />
          ))}
        </Row>
      )}
      <InviteeSearch
        eventId={event.id}
        label={t('seminars.form.addHost')}
        taken={ids}
        onPick={person => {
          onPick(person);
          onChange([...ids, person.userId].join());
        }}
      />
    </Field>
  );
}

function Interpreters({event, nameOf, onPick}) {
  const {t} = useTranslation('console');
  const {language} = useFormikContext().values;
  const {value, error, onChange} = useFormField('interpreters');
  const interpreters = splitInterpreters(value);
  const set = list => onChange(joinInterpreters(list));
  const covered = languagesOf({language, interpreters});
  const missing = [...event.languages, ...LANGUAGES].find(
    tag => !covered.includes(tag),
  );
  return (
    <Field
      label={t('seminars.form.interpreters')}
      hint={t('seminars.form.interpretersHint')}
      error={error}>
      {interpreters.map((one, index) => (
        <View key={one.userId} style={styles.interpreter}>
          <Select
            label={t('seminars.form.interprets', {name: nameOf(one.userId)})}
            value={one.language}
            options={LANGUAGE_OPTIONS}
            onChange={tag =>
              set(interpreters.with(index, {...one, language: tag}))
            }
            style={styles.language}
          />
          <IconButton
            icon={XMarkIcon}
            label={t('app:common.ui.remove', {label: nameOf(one.userId)})}
            onPress={() => set(interpreters.filter(other => other !== one))}
          />
        </View>
      ))}
      {missing && (
        <InviteeSearch
          eventId={event.id}
          label={t('seminars.form.addInterpreter')}
          taken={interpreters.map(({userId}) => userId)}
          onPick={person => {
            onPick(person);
            set([...interpreters, {userId: person.userId, language: missing}]);
          }}
        />
      )}
    </Field>
  );
}

/** A seminar's hosts and interpreters. `people` names those who are saved already. */
export default function CrewFields({event, people = []}) {
  const [picked, setPicked] = useState([]);
  const shared = {
    event,
    nameOf: id =>
      [...picked, ...people].find(({userId}) => userId === id)?.name ?? '',
    onPick: person => setPicked([...picked, person]),
  };
  return (
    <>
      <Hosts {...shared} />
      <Interpreters {...shared} />
    </>
  );
}

const styles = StyleSheet.create({
  interpreter: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    marginVertical: space.xs,
  },
  language: {flex: 1},
});
