import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {INVITATION_STATUSES} from '@exhibition/rules/invitations';
import {SECOND} from '@exhibition/rules/time';
import Button from '../../../components/ui/Button';
import QueryState from '../../../components/ui/QueryState';
import SearchBox from '../../../components/ui/SearchBox';
import Select from '../../../components/ui/Select';
import {useInvitationsQuery} from '../../../store/consoleInvitations';
import {roleOptions} from '../parts/options';
import Page from '../parts/Page';
import Pager from '../parts/Pager';
import Row from '../parts/Row';
import SecretDialog from '../parts/SecretDialog';
import Table from '../parts/Table';
import InvitationActions from './InvitationActions';
import {invitationColumns} from './invitationColumns';
import InviteeSheet from './InviteeSheet';

const TYPING_PAUSE = 250;
// People enter and mail goes out while the list is open.
const POLLING = {pollingInterval: 5 * SECOND, skipPollingIfUnfocused: true};

const FIRST_PAGE = [{skipped: 0}];

/** The search, and the `trail` of pages that led to the one shown. */
function useSearch() {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState({filters: {}, trail: FIRST_PAGE});
  const q = typed.trim() || undefined;
  const isSettled = q === search.filters.q;

  const filter = changes =>
    setSearch(({filters}) => ({
      filters: {...filters, ...changes},
      trail: FIRST_PAGE,
    }));

  useEffect(() => {
    if (!isSettled) {
      const timer = setTimeout(() => filter({q}), TYPING_PAUSE);
      return () => clearTimeout(timer);
    }
  }, [q, isSettled]);

  return {
    ...search,
    typed,
    setTyped,
    filter,
    setTrail: trail => setSearch({...search, trail}),
    clear() {
      setTyped('');
      setSearch({filters: {}, trail: FIRST_PAGE});
    },
  };
}

function Filters({search}) {
  const {t} = useTranslation('console');
  const select = (name, label, options) => (
    <View style={styles.filter}>
      <Select
        label={label}
        value={search.filters[name] ?? ''}
        options={[{value: '', label: t('common.all')}, ...options]}
        onChange={value => search.filter({[name]: value || undefined})}
      />
    </View>
  );
  const statuses = INVITATION_STATUSES.map(value => ({
    value,
    label: t(`events.invitations.status.${value}`),
  }));
  return (
    <Row style={styles.filters}>
      <View style={styles.search}>
        <SearchBox
          label={t('events.invitations.search')}
          value={search.typed}
          onChangeText={search.setTyped}
        />
      </View>
      {select('role', t('events.invitee.role'), roleOptions(t))}
      {select('status', t('events.form.status'), statuses)}
    </Row>
  );
}

export default function Invitations({event: {id: eventId}}) {
  const {t} = useTranslation('console');
  const search = useSearch();
  const {trail, setTrail} = search;
  const {cursor, skipped} = trail.at(-1);
  const query = useInvitationsQuery(
    {eventId, ...search.filters, cursor},
    POLLING,
  );
  // One of `{managed}`, `{isEditing, invitation?}` and `{issued}`.
  const [open, setOpen] = useState({});
  const close = () => setOpen({});

  return (
    <Page
      title={t('events.invitations.title')}
      actions={
        <Button
          icon={PlusIcon}
          label={t('events.invitations.inviteOne')}
          onPress={() => setOpen({isEditing: true})}
        />
      }>
      <Filters search={search} />
      <QueryState
        query={query}
        skeleton="rows"
        empty={{
          icon: MagnifyingGlassIcon,
          title: t('events.invitations.noMatch'),
          hint: t('events.invitations.noMatchHint'),
          action: {
            label: t('events.invitations.showAll'),
            onPress: search.clear,
          },
        }}>
        {({items, next, total}) => (
          <>
            <Pager
              skipped={skipped}
              shown={items.length}
              total={total}
              onPrevious={cursor && (() => setTrail(trail.slice(0, -1)))}
              onNext={
                next &&
                (() =>
                  next !== cursor &&
                  setTrail([
                    ...trail,
                    {cursor: next, skipped: skipped + items.length},
                  ]))
              }
            />
            <Table
              label={t('events.invitations.title')}
              columns={invitationColumns(t, managed => setOpen({managed}))}
              rows={items}
            />
          </>
        )}
      </QueryState>
      {open.managed && (
        <InvitationActions
          eventId={eventId}
          invitation={open.managed}
          onCorrect={() => setOpen({isEditing: true, invitation: open.managed})}
          onIssued={issued => setOpen({issued})}
          onClose={close}
        />
      )}
      {open.isEditing && (
        <InviteeSheet
          eventId={eventId}
          invitation={open.invitation}
          onClose={close}
        />
      )}
      {open.issued && <SecretDialog issued={open.issued} onClose={close} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  filters: {alignItems: 'flex-end'},
  search: {flexGrow: 3, flexBasis: 280},
  filter: {flexGrow: 1, flexBasis: 140},
});
