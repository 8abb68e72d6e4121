import {useNavigation} from '@react-navigation/native';
import OfflineStrip from './OfflineStrip';
import Header from './ui/Header';
import Screen from './ui/Screen';

/** A screen above the tabs. `search` goes in its header, and `notice` under it. */
export default function StackPage({
  title,
  subtitle,
  actions,
  search,
  notice,
  offlineMessage,
  ...props
}) {
  const navigation = useNavigation();
  const header = (
    <>
      <Header
        title={title}
        subtitle={subtitle}
        actions={actions}
        onBack={navigation.goBack}>
        {search}
      </Header>
      <OfflineStrip message={offlineMessage} />
      {notice}
    </>
  );
  return <Screen header={header} {...props} />;
}
