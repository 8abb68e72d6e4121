import {useTranslation} from 'react-i18next';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import Button from '../../../components/ui/Button';
import useAreas from '../../../hooks/useAreas';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import ActionDisc from '../ActionDisc';
import DiscRow from '../DiscRow';

// A preview shows these. On a real stand, an area's action of the same name takes the place.
const USUAL = [
  {
    name: 'swapCard',
    title: 'stands.stand.swapCard',
    icon: IdentificationIcon,
  },
  {name: 'chat', title: 'stands.stand.chat', icon: ChatBubbleOvalLeftIcon},
  {
    name: 'requestMeeting',
    title: 'stands.stand.requestMeeting',
    icon: CalendarDaysIcon,
  },
];

/** The ways to reach a stand. Without `ways` they are only shown, as in a preview. */
export default function Actions({stand, ways}) {
  const {t} = useTranslation();
  const {exhibitorId} = useCurrentEvent();
  const declared = useAreas('standActions');

  if (ways && stand.id === exhibitorId) {
    return (
      <Button
        icon={PencilSquareIcon}
        label={t('stands.stand.edit')}
        onPress={ways.toEditor}
      />
    );
  }

  const usual = USUAL.map(({name, title, icon}) => [
    name,
    <ActionDisc
      key={name}
      icon={icon}
      label={t(title)}
      disabled={!ways}
      onPress={() => ways.toChat(stand.id)}
    />,
  ]);
  const brought = declared.map(({name, Action}) => [
    name,
    <Action key={name} stand={stand} />,
  ]);
  return (
    <DiscRow>
      {[...new Map([...usual, ...(ways ? brought : [])]).values()]}
    </DiscRow>
  );
}
