import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import Button from '../../../components/ui/Button';
import {useColumnStyle} from '../../../components/ui/screenWidth';
import Tag from '../../../components/ui/Tag';
import {colors, radii, shadows, space} from '../../../theme';
import HandOnSheet from './HandOnSheet';
import useAssigneeText from './useAssigneeText';
import VisitorFacts from './VisitorFacts';

/** What a stand's staff need above a thread: whom they are writing to, and who answers. */
export default function TeamStrip({conversation}) {
  const {t} = useTranslation();
  const column = useColumnStyle();
  const assigneeText = useAssigneeText(conversation);
  const [isHandingOn, setHandingOn] = useState(false);
  return (
    <View style={styles.strip}>
      <View style={[column, styles.row]}>
        <View style={styles.facts}>
          <VisitorFacts peer={conversation.peer} />
          <Tag
            icon={UserIcon}
            tone={conversation.assignee ? 'brand' : 'warning'}
            label={assigneeText}
          />
        </View>
        <Button
          compact
          variant="tonal"
          label={t('chat.team.handOn')}
          onPress={() => setHandingOn(true)}
        />
      </View>
      {isHandingOn && (
        <HandOnSheet
          conversation={conversation}
          onClose={() => setHandingOn(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {paddingTop: space.sm, paddingHorizontal: space.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...shadows.row,
  },
  facts: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
});
