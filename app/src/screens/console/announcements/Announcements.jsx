import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import MissingTranslations from '../../../components/MissingTranslations';
import Button from '../../../components/ui/Button';
import Card from '../../../components/ui/Card';
import IconButton from '../../../components/ui/IconButton';
import QueryState from '../../../components/ui/QueryState';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import useTime from '../../../hooks/useTime';
import {
  useAnnouncementsQuery,
  useWithdrawAnnouncementMutation,
} from '../../../store/announcements';
import DeleteButton from '../parts/DeleteButton';
import Page from '../parts/Page';
import Row from '../parts/Row';
import AnnouncementSheet from './AnnouncementSheet';

function Sent({event, announcement, onCorrect}) {
  const {t} = useTranslation('console');
  const time = useTime(event.timezone);
  const [withdraw] = useWithdrawAnnouncementMutation();
  const {id, title, text, audience, at} = announcement;
  return (
    <Card
      title={title}
      end={
        <>
          <IconButton
            icon={PencilIcon}
            label={t('stands.categories.editNamed', {name: title})}
            onPress={onCorrect}
          />
          <DeleteButton
            name={title}
            effect={t('announcements.deleteEffect')}
            onDelete={() => withdraw({eventId: event.id, id})}
          />
        </>
      }>
      {Boolean(text) && <Text userText>{text}</Text>}
      <Row>
        <Tag tone="brand" label={t(`app:announcements.audience.${audience}`)} />

        <Text variant="caption" color="muted">
          {time.formatWithZone(at)}
        </Text>
      </Row>
      <MissingTranslations
        record={announcement}
        fields={['title', 'text']}
        languages={event.languages}
      />
    </Card>
  );
}

export default function Announcements({event}) {
  const {t} = useTranslation('console');
  const query = useAnnouncementsQuery(
    {eventId: event.id},
    {refetchOnMountOrArgChange: true},
  );
  const [opened, setOpened] = useState(null);
  const latestIn = list =>
    list?.items.find(({id}) => id === opened.id) ?? opened;
  return (
    <Page
      narrow
      title={t('app:announcements.title')}
      intro={t('announcements.intro')}
      actions={
        <Button
          compact
          icon={PlusIcon}
          label={t('announcements.write')}
          onPress={() => setOpened({})}
        />
      }>
      <QueryState
        query={query}
        empty={{icon: MegaphoneIcon, title: t('app:announcements.empty')}}>
        {({items}) =>
          items.map(one => (
            <Sent
              key={one.id}
              event={event}
              announcement={one}
              onCorrect={() => setOpened(one)}
            />
          ))
        }
      </QueryState>
      {opened && (
        <AnnouncementSheet
          event={event}
          announcement={latestIn(query.data)}
          reread={() => query.refetch().unwrap().then(latestIn)}
          onClose={() => setOpened(null)}
        />
      )}
    </Page>
  );
}
