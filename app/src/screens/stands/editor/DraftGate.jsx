import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';
import EmptyState from '../../../components/ui/EmptyState';
import Header from '../../../components/ui/Header';
import QueryState from '../../../components/ui/QueryState';
import Screen from '../../../components/ui/Screen';
import useOwnStand from './useOwnStand';

/** Gives `children` the viewer's `{draft, ids, reread}`, or shows why there is nothing to edit. */
export default function DraftGate({title, children}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {ids, query} = useOwnStand();
  if (query.currentData) {
    return children({
      draft: query.currentData,
      ids,
      reread: () => query.refetch().unwrap(),
    });
  }
  return (
    <Screen header={<Header title={title} onBack={navigation.goBack} />}>
      {ids.exhibitorId ? (
        <QueryState query={{...query, data: undefined}} skeleton="cards" />
      ) : (
        <EmptyState
          icon={LockClosedIcon}
          title={t('stands.editor.noStand')}
          hint={t('stands.editor.noStandHint')}
        />
      )}
    </Screen>
  );
}
