import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import CheckBadgeIcon from 'react-native-heroicons/outline/CheckBadgeIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import {confirm} from '../../../components/ui/confirm';
import {toast} from '../../../components/ui/toast';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {
  useContactsQuery,
  useStartSwapMutation,
  useSwapRequestsQuery,
  useWithdrawSwapMutation,
} from '../../../store/cards';
import useAttempt from '../../../hooks/useAttempt';

/**
 * The one control for swapping with a person (`userId`) or a stand (`exhibitorId`), as
 * `{label, icon, disabled, onPress}`. It asks, withdraws the request, or opens the contact.
 * `isStaff` says that the person is at a stand, which then gets the card too.
 */
export default function useSwapWith({
  userId,
  exhibitorId,
  conversationId,
  name,
  isStaff,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {attempt} = useAttempt();
  const {eventId, live} = useCurrentEvent();
  const contacts = useContactsQuery({eventId}).data?.items;
  const outgoing = useSwapRequestsQuery({eventId}).data?.outgoing;
  const [startSwap] = useStartSwapMutation();
  const [withdrawSwap] = useWithdrawSwapMutation();

  const isTarget = (personId, standId) =>
    userId ? personId === userId : standId === exhibitorId;
  const contact = contacts?.find(item =>
    isTarget(item.card.userId, item.exhibitorId),
  );
  const request = outgoing?.find(item =>
    isTarget(item.toUserId, item.exhibitorId),
  );

  async function ask() {
    const isSure = await confirm({
      icon: IdentificationIcon,
      title: t('cards.swap.question', {name}),
      message: t(
        !userId || isStaff ? 'cards.swap.standTerms' : 'cards.swap.personTerms',
      ),
      confirmLabel: t('cards.swap.send'),
    });
    const target = conversationId
      ? {conversationId}
      : {toUserId: userId, exhibitorId};
    const swap =
      isSure && (await attempt(startSwap({eventId, ...target}).unwrap()));
    if (swap) {
      toast.success(
        t(swap.status === 'accepted' ? 'cards.swap.done' : 'cards.swap.sent'),
      );
    }
  }

  async function withdraw() {
    const isSure = await confirm({
      icon: ClockIcon,
      title: t('cards.requests.outgoing'),
      message: t('cards.swap.waiting', {name}),
      confirmLabel: t('cards.requests.withdraw'),
      cancelLabel: t('cards.swap.keepWaiting'),
    });
    if (isSure) {
      attempt(withdrawSwap({eventId, id: request.id}).unwrap());
    }
  }

  if (contact) {
    const onPress = () =>
      navigation.navigate('Contact', {userId: contact.card.userId});
    return {label: t('cards.swap.view'), icon: CheckBadgeIcon, onPress};
  }
  return request
    ? {label: t('cards.swap.requested'), icon: ClockIcon, onPress: withdraw}
    : {
        label: t('cards.swap.ask'),
        icon: IdentificationIcon,
        disabled: !live,
        onPress: ask,
      };
}
