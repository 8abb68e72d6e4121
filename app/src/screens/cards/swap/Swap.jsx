import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import useWide from '../../../hooks/useWide';
import Columns from '../parts/Columns';
import LinkCard from '../parts/LinkCard';
import IncomingRequests from './IncomingRequests';
import Scanner from './Scanner';
import SentRequests from './SentRequests';

export default function Swap() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isWide = useWide();
  return (
    <Columns
      start={
        <>
          {!isWide && <IncomingRequests />}
          <Scanner />
        </>
      }>
      {isWide && <IncomingRequests />}
      <LinkCard
        icon={MagnifyingGlassIcon}
        label={t('cards.directory.open')}
        description={t('cards.directory.openHint')}
        onPress={() => navigation.navigate('Directory')}
      />
      <SentRequests />
    </Columns>
  );
}
