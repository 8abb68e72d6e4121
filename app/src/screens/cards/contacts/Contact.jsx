import {useTranslation} from 'react-i18next';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import BuildingStorefrontIcon from 'react-native-heroicons/outline/BuildingStorefrontIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import UserMinusIcon from 'react-native-heroicons/outline/UserMinusIcon';
import Button from '../../../components/ui/Button';
import {confirm} from '../../../components/ui/confirm';
import EmptyState from '../../../components/ui/EmptyState';
import QueryState from '../../../components/ui/QueryState';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import useTime from '../../../hooks/useTime';
import {
  useRemoveContactMutation,
  useSharedCardQuery,
} from '../../../store/cards';
import CardActions from '../parts/CardActions';
import CardDetails from '../parts/CardDetails';
import CardFace from '../parts/CardFace';
import Columns from '../parts/Columns';
import LinkCard from '../parts/LinkCard';
import StackPage from '../../../components/StackPage';
import SaveCardButton from '../parts/SaveCardButton';
import useAttempt from '../../../hooks/useAttempt';
import Note from './Note';
import useContacts from './useContacts';

/** A contact, or else a card that was sent in a thread. */
export default function Contact({navigation, route: {params}}) {
  const {t} = useTranslation();
  const {attempt} = useAttempt();
  const {format} = useTime();
  const {eventId} = useCurrentEvent();
  const {userId} = params;
  const contact = useContacts().contacts.find(
    ({card}) => card.userId === userId,
  );
  const shared = useSharedCardQuery(
    {eventId, userId},
    {skip: Boolean(contact), refetchOnMountOrArgChange: true},
  );
  const [removeContact] = useRemoveContactMutation();

  async function remove() {
    const isSure = await confirm({
      title: t('cards.contact.removeQuestion', {name: contact.card.name}),
      message: t('cards.contact.removeConsequence'),
      confirmLabel: t('cards.contact.remove'),
      danger: true,
    });
    if (isSure && (await attempt(removeContact({eventId, userId}).unwrap()))) {
      navigation.goBack();
    }
  }

  const face = card => (
    <CardFace card={card}>
      <CardActions card={card} thread={contact && {userId}} />
      <CardDetails card={card} />
      <SaveCardButton
        card={card}
        icon={ArrowDownTrayIcon}
        label={t('cards.contact.save')}
      />
    </CardFace>
  );

  function renderBody() {
    if (!contact) {
      return shared.error?.error === 'not_found' ? (
        <EmptyState
          icon={IdentificationIcon}
          title={t('cards.contact.gone')}
          hint={t('cards.contact.goneHint')}
        />
      ) : (
        <QueryState
          query={{...shared, data: shared.currentData}}
          skeleton="cards">
          {face}
        </QueryState>
      );
    }
    const {card, exhibitorId} = contact;
    return (
      <Columns start={face(card)}>
        <Note key={userId} contact={contact} />
        {Boolean(exhibitorId) && (
          <LinkCard
            icon={BuildingStorefrontIcon}
            label={t('cards.contact.stand')}
            onPress={() => navigation.navigate('Stand', {exhibitorId})}
          />
        )}
        <Button
          variant="text"
          icon={UserMinusIcon}
          label={t('cards.contact.remove')}
          onPress={remove}
        />
      </Columns>
    );
  }

  return (
    <StackPage
      title={t('cards.contact.title')}
      subtitle={
        contact &&
        t('cards.contact.swapped', {date: format(contact.swappedAt, 'date')})
      }
      offlineMessage={t('cards.offline')}
      width={contact ? 'wide' : 'form'}>
      {renderBody()}
    </StackPage>
  );
}
