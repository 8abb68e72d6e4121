import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import RectangleStackIcon from 'react-native-heroicons/outline/RectangleStackIcon';
import {hasAll, searchable} from '@exhibition/rules/standSearch';
import {searchTerms} from '@exhibition/rules/text';
import IconButton from '../../../components/ui/IconButton';
import QueryState from '../../../components/ui/QueryState';
import SearchBox from '../../../components/ui/SearchBox';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {space} from '../../../theme';
import ExportSheet from '../parts/ExportSheet';
import LinkCard from '../parts/LinkCard';
import PeopleList from '../parts/PeopleList';
import PersonRow from '../parts/PersonRow';
import useContacts from './useContacts';

const textOf = ({card, note}) =>
  searchable([
    card.name,
    card.title,
    card.company,
    card.email,
    card.phone,
    note,
  ]);

export default function Contacts() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {eventId, exhibitorId} = useCurrentEvent();
  const {query, contacts} = useContacts();
  const [search, setSearch] = useState('');
  const [isExporting, setExporting] = useState(false);
  const texts = useMemo(() => contacts.map(textOf), [contacts]);
  const terms = searchTerms(search);

  const header = (
    <>
      {Boolean(exhibitorId) && (
        <LinkCard
          icon={RectangleStackIcon}
          label={t('cards.leads.title')}
          description={t('cards.leads.openHint')}
          onPress={() => navigation.navigate('Leads')}
        />
      )}
      {contacts.length > 0 && (
        <View style={styles.tools}>
          <SearchBox
            label={t('cards.contacts.search')}
            value={search}
            onChangeText={setSearch}
            style={styles.search}
          />
          <IconButton
            variant="primary"
            icon={ArrowDownTrayIcon}
            label={t('cards.contacts.export')}
            onPress={() => setExporting(true)}
          />
        </View>
      )}
    </>
  );

  const empty =
    contacts.length > 0
      ? {
          icon: MagnifyingGlassIcon,
          title: t('common.ui.noMatches'),
          hint: t('common.ui.noMatchesHint'),
        }
      : {
          icon: IdentificationIcon,
          title: t('cards.contacts.empty'),
          hint: t('cards.contacts.emptyHint'),
          action: {
            label: t('cards.scan.submit'),
            onPress: () => navigation.setParams({section: 'swap'}),
          },
        };

  const renderContact = ({item: {card, note}}) => (
    <PersonRow
      card={card}
      onPress={() => navigation.navigate('Contact', {userId: card.userId})}>
      {Boolean(note) && (
        <Text
          userText
          variant="caption"
          color="paragraph"
          numberOfLines={1}
          style={styles.note}>
          {note.replace(/\s+/g, ' ')}
        </Text>
      )}
    </PersonRow>
  );

  return (
    <>
      <PeopleList
        data={contacts.filter((_contact, index) => hasAll(texts[index], terms))}
        renderItem={renderContact}
        header={header}
        fallback={
          <QueryState
            query={query}
            skeleton="rows"
            empty={empty}
            isEmpty={() => true}
          />
        }
      />
      <ExportSheet
        visible={isExporting}
        onClose={() => setExporting(false)}
        title={t('cards.contacts.export')}
        hint={t('cards.contacts.exportHint')}
        types={['vcf', 'csv']}
        path={`/events/${eventId}/contacts`}
        name="contacts"
      />
    </>
  );
}

const styles = StyleSheet.create({
  tools: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  search: {flex: 1},
  note: {maxWidth: '100%'},
});
