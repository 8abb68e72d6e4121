import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet, View} from 'react-native';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import PresentationChartBarIcon from 'react-native-heroicons/outline/PresentationChartBarIcon';
import VideoCameraIcon from 'react-native-heroicons/outline/VideoCameraIcon';
import {HOUR, SECOND, toMillis} from '@exhibition/rules/time';
import MissingTranslations from '../../../components/MissingTranslations';
import Button from '../../../components/ui/Button';
import IconButton from '../../../components/ui/IconButton';
import QueryState from '../../../components/ui/QueryState';
import Sheet from '../../../components/ui/Sheet';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';
import {clock} from '../../../services/clock';
import {seminarPath} from '../../../store/seminars';
import {useDeleteSeminarMutation} from '../../../store/seminarsConsole';
import {space} from '../../../theme';
import Facts from '../../seminars/parts/Facts';
import StatePill from '../../seminars/parts/StatePill';
import useSeminars from '../../seminars/useSeminars';
import RecordingTools from '../../streams/studio/RecordingTools';
import DeleteButton from '../parts/DeleteButton';
import Page from '../parts/Page';
import Row from '../parts/Row';
import ScheduleDays from './ScheduleDays';
import SeminarSheet from './SeminarSheet';

// The console holds no socket, and hosts start and stop elsewhere.
const POLLING = {pollingInterval: 15 * SECOND, skipPollingIfUnfocused: true};

/** An hour that follows the last seminar, or else the start of the event or the next full hour. */
function nextHour(event, seminars) {
  const startsAt = Math.max(
    toMillis(event.startsAt),
    Math.ceil(clock.now() / HOUR) * HOUR,
    ...seminars.map(({endsAt}) => toMillis(endsAt)),
  );
  return {startsAt, endsAt: startsAt + HOUR};
}

function useColumns(event, {onEdit, onStream}) {
  const {t} = useTranslation('console');
  const time = useTime(event.timezone);
  const [deleteSeminar] = useDeleteSeminarMutation();
  return [
    {
      key: 'time',
      title: t('seminars.time'),
      width: 150,
      render: ({startsAt, endsAt, state}) => (
        <>
          <Text weight={600}>
            {t('app:events.timeRange', {
              start: time.format(startsAt, 'time'),
              end: time.format(endsAt, 'time'),
            })}
          </Text>
          <StatePill state={state} />
        </>
      ),
    },
    {
      key: 'title',
      title: t('seminars.form.title'),
      flex: 3,
      render: seminar => (
        <View style={styles.about}>
          <Text userText weight={600}>
            {seminar.title}
          </Text>
          {Boolean(seminar.speakerText) && (
            <Text userText color="muted">
              {seminar.speakerText}
            </Text>
          )}
          <Facts seminar={seminar} />
          <MissingTranslations
            record={seminar}
            fields={['title', 'description']}
            languages={event.languages}
          />
        </View>
      ),
    },
    {
      key: 'hosts',
      title: t('seminars.form.hosts'),
      render: ({people, hostIds}) =>
        people
          .filter(({userId}) => hostIds.includes(userId))
          .map(({userId, name}) => (
            <Text key={userId} userText>
              {name}
            </Text>
          )),
    },
    {
      key: 'actions',
      title: t('common.actions'),
      width: 156,
      render: seminar => (
        <Row>
          <IconButton
            icon={PencilIcon}
            label={t('seminars.edit', {name: seminar.title})}
            onPress={() => onEdit(seminar)}
          />
          <IconButton
            icon={VideoCameraIcon}
            label={t('seminars.stream', {name: seminar.title})}
            onPress={() => onStream(seminar.id)}
          />
          <DeleteButton
            name={seminar.title}
            effect={t('seminars.deleteEffect')}
            onDelete={() => deleteSeminar({eventId: event.id, id: seminar.id})}
          />
        </Row>
      ),
    },
  ];
}

export default function Schedule({event}) {
  const {t} = useTranslation('console');
  const time = useTime(event.timezone);
  const {query, seminars} = useSeminars(event.id, POLLING);
  const [edited, setEdited] = useState();
  const [saved, setSaved] = useState();
  const [streamId, setStreamId] = useState();
  const columns = useColumns(event, {onEdit: setEdited, onStream: setStreamId});
  const streamed = seminars.find(({id}) => id === streamId);
  const latestIn = ({items}) =>
    items.find(({id}) => id === edited.id) ?? edited;

  return (
    <Page
      title={t('seminars.title')}
      intro={t('seminars.intro', {zone: time.zoneLabel(event.startsAt)})}
      actions={
        <Button
          compact
          icon={PlusIcon}
          label={t('seminars.add')}
          onPress={() => setEdited(nextHour(event, seminars))}
        />
      }>
      <QueryState
        query={query}
        empty={{
          icon: PresentationChartBarIcon,
          title: t('app:seminars.empty'),
          hint: t('seminars.emptyHint'),
        }}>
        {() => (
          <ScheduleDays zone={event.timezone} {...{seminars, saved, columns}} />
        )}
      </QueryState>
      {edited && (
        <SeminarSheet
          event={event}
          seminar={edited}
          reread={() => query.refetch().unwrap().then(latestIn)}
          onSaved={setSaved}
          onClose={() => setEdited(undefined)}
        />
      )}
      {streamed && (
        <Sheet
          visible
          title={t('seminars.stream', {name: streamed.title})}
          onClose={() => setStreamId(undefined)}>
          <Button
            variant="tonal"
            icon={ArrowTopRightOnSquareIcon}
            label={t('seminars.openInApp')}
            onPress={() => Linking.openURL(seminarPath(streamed))}
          />
          <RecordingTools event={event} seminar={streamed} />
        </Sheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  about: {
    alignSelf: 'stretch',
    gap: space.xs,
    paddingVertical: space.sm,
  },
});
