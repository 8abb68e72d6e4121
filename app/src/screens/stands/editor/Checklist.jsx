import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import {standChecklist} from '@exhibition/rules/stands';
import Card from '../../../components/ui/Card';
import ProgressBar from '../../../components/ui/ProgressBar';
import Tag from '../../../components/ui/Tag';
import Text from '../../../components/ui/Text';
import useCurrentEvent from '../../../hooks/useCurrentEvent';
import {space} from '../../../theme';

export default function Checklist({stand, categories}) {
  const {t} = useTranslation();
  const {languages} = useCurrentEvent().event;
  const steps = standChecklist(stand, {languages, categories});
  const missing = steps.filter(({done}) => !done);
  const done = steps.length - missing.length;
  const isComplete = missing.length === 0;
  return (
    <Card
      title={t(
        isComplete
          ? 'stands.editor.checklist.complete'
          : 'stands.editor.checklist.title',
      )}>
      <ProgressBar
        progress={done / steps.length}
        label={t('stands.editor.checklist.progress', {
          done,
          total: steps.length,
        })}
      />
      {!isComplete && (
        <>
          <View
            role="list"
            aria-label={t('stands.editor.checklist.title')}
            style={styles.steps}>
            {missing.map(({key}) => (
              <View key={key} role="listitem">
                <Tag
                  tone="warning"
                  icon={ExclamationCircleIcon}
                  label={t(`stands.editor.checklist.steps.${key}`)}
                />
              </View>
            ))}
          </View>
          {!stand.published && (
            <Text variant="caption" color="muted">
              {t('stands.editor.checklist.optional')}
            </Text>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
