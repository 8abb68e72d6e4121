import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import MegaphoneIcon from 'react-native-heroicons/outline/MegaphoneIcon';
import OriginalToggle from '../../components/OriginalToggle';
import StackPage from '../../components/StackPage';
import Card from '../../components/ui/Card';
import Grid from '../../components/ui/Grid';
import QueryState from '../../components/ui/QueryState';
import Tag from '../../components/ui/Tag';
import Text from '../../components/ui/Text';
import useOriginal from '../../hooks/useOriginal';
import useTime from '../../hooks/useTime';
import {space} from '../../theme';
import useAnnouncements from './useAnnouncements';

function Announcement({announcement}) {
  const {t} = useTranslation();
  const {formatWithZone} = useTime();
  const {text, toggle} = useOriginal(announcement, ['title', 'text']);
  return (
    <Card title={text('title')}>
      {Boolean(text('text')) && (
        <Text userText selectable color="paragraph">
          {text('text')}
        </Text>
      )}
      <OriginalToggle {...toggle} />
      <View style={styles.facts}>
        <Text variant="caption" color="muted">
          {formatWithZone(announcement.at)}
        </Text>
        {announcement.audience !== 'all' && (
          <Tag
            tone="brand"
            label={t(`announcements.audience.${announcement.audience}`)}
          />
        )}
      </View>
    </Card>
  );
}

export default function Announcements() {
  const {t} = useTranslation();
  const {query, all, unread, markRead} = useAnnouncements();

  const isFocused = useIsFocused();
  const readAll = useEffectEvent(() => markRead(unread));
  useEffect(() => {
    if (isFocused) {
      readAll();
    }
  }, [isFocused, unread.length]);

  return (
    <StackPage
      title={t('announcements.title')}
      width="text"
      scroll={all.length === 0}>
      <QueryState
        query={query}
        skeleton="rows"
        empty={{
          icon: MegaphoneIcon,
          title: t('announcements.empty'),
          hint: t('announcements.emptyHint'),
        }}>
        {() => (
          <Grid
            data={all}
            minItemWidth={Infinity}
            renderItem={({item}) => <Announcement announcement={item} />}
          />
        )}
      </QueryState>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
  },
});
