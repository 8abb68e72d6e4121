import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PaperClipIcon from 'react-native-heroicons/outline/PaperClipIcon';
import OfflineStrip from '../../../components/OfflineStrip';
import Button from '../../../components/ui/Button';
import Header from '../../../components/ui/Header';
import Pills from '../../../components/ui/Pills';
import QueryState from '../../../components/ui/QueryState';
import Screen from '../../../components/ui/Screen';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {useChatFilesInfiniteQuery} from '../../../store/chatInbox';
import {colors, radii, space} from '../../../theme';
import {FileRow, PictureTile, isPicture} from '../thread/Attachment';

export function useSharedFiles(conversationId) {
  const {eventId} = useCurrentEvent();
  const query = useChatFilesInfiniteQuery({eventId, conversationId});
  const messages = query.data?.pages.flatMap(page => page.items) ?? [];
  return {
    query,
    pictures: messages.filter(({attachment}) => isPicture(attachment)),
    documents: messages.filter(({attachment}) => !isPicture(attachment)),
  };
}

export function PictureGrid({pictures, columns}) {
  return (
    <View style={styles.grid}>
      {pictures.map(({id, attachment}) => (
        <View
          key={id}
          style={[styles.cell, {width: `${Math.floor(1000 / columns) / 10}%`}]}>
          <PictureTile attachment={attachment} />
        </View>
      ))}
    </View>
  );
}

export default function SharedFiles({route, navigation}) {
  const {t} = useTranslation();
  const {query, ...files} = useSharedFiles(route.params.conversationId);
  const [chosen, setChosen] = useState();
  const kind =
    chosen ??
    (files.pictures.length === 0 && files.documents.length > 0
      ? 'documents'
      : 'pictures');
  const options = Object.entries(files).map(([value, {length}]) => ({
    value,
    label: t(`chat.files.kinds.${value}`, {
      number: query.hasNextPage ? `${length}+` : length,
    }),
  }));

  return (
    <Screen
      width="text"
      header={
        <>
          <Header title={t('chat.files.title')} onBack={navigation.goBack} />
          <OfflineStrip />
        </>
      }>
      <Pills
        label={t('chat.files.title')}
        options={options}
        value={kind}
        onChange={setChosen}
      />
      <QueryState
        query={query}
        skeleton="rows"
        isEmpty={() => files[kind].length === 0 && !query.hasNextPage}
        empty={{
          icon: PaperClipIcon,
          title: t('chat.files.empty'),
          hint: t('chat.files.emptyHint'),
        }}>
        {() =>
          kind === 'pictures' ? (
            <PictureGrid pictures={files.pictures} columns={3} />
          ) : (
            files.documents.map(({id, attachment}) => (
              <FileRow key={id} attachment={attachment} style={styles.file} />
            ))
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label={t('chat.files.older')}
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {padding: 2},
  file: {
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
});
