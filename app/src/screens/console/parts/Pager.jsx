import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Button from '../../../components/ui/Button';
import Text from '../../../components/ui/Text';
import Row from './Row';

/**
 * Goes above its table, so that a new page starts in view. It shows `shown` rows of `total`,
 * after the first `skipped`. A missing handler is an end of the list.
 */
export default function Pager({skipped, shown, total, onPrevious, onNext}) {
  const {t} = useTranslation('console');
  return (
    <Row>
      <Text color="muted" aria-live="polite" style={styles.range}>
        {t('common.pager.range', {
          from: skipped + 1,
          to: skipped + shown,
          total,
        })}
      </Text>
      {Boolean(onPrevious || onNext) && (
        <Row>
          <Button
            compact
            variant="secondary"
            label={t('common.pager.previous')}
            disabled={!onPrevious}
            onPress={onPrevious}
          />
          <Button
            compact
            variant="secondary"
            label={t('common.pager.next')}
            disabled={!onNext}
            onPress={onNext}
          />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({range: {flexGrow: 1}});
