import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  COLUMN_FIELDS,
  ENCODINGS,
  formatMatching,
  parseMatching,
} from '@exhibition/rules/inviteeFile';
import Card from '../../../../components/ui/Card';
import Select from '../../../../components/ui/Select';
import Text from '../../../../components/ui/Text';
import {toast} from '../../../../components/ui/toast';
import {space} from '../../../../theme';
import Row from '../../parts/Row';

const LEFT_OUT = 'none';

/** How the file was understood, with the means to say otherwise. */
export default function FileLayout({layout, options, disabled, onChoose}) {
  const {t} = useTranslation('console');
  const {encoding, sheet, sheets, headerLine, columns} = layout;
  // A choice shows at once, before the server has read the file again.
  const fields = options.columns
    ? parseMatching(options.columns)
    : columns.map(column => column.field);

  function match(chosenIndex, chosen) {
    const matching = fields.map((field, index) => {
      const kept = field === chosen ? null : field;
      return index === chosenIndex ? chosen : kept;
    });
    if (matching.includes('email')) {
      onChoose({columns: formatMatching(matching)});
    } else {
      toast.error(t('events.import.needsAddress'));
    }
  }

  const fieldOptions = [
    ...COLUMN_FIELDS.map(value => ({
      value,
      label: t(`events.invitee.${value}`),
    })),
    {value: LEFT_OUT, label: t('events.import.leaveOut')},
  ];
  const encodings = [...new Set([encoding, ...ENCODINGS])];

  return (
    <Card title={t('events.import.columns')}>
      <Text color="muted">
        {headerLine
          ? t('events.import.headerAt', {line: headerLine})
          : t('events.import.noHeader')}
      </Text>
      <Row style={styles.grid}>
        {columns.map(
          ({heading, samples}, index) =>
            (heading || samples.length > 0) && (
              <View key={index} style={styles.column}>
                <Select
                  label={
                    heading || t('events.import.column', {number: index + 1})
                  }
                  value={fields[index] ?? LEFT_OUT}
                  options={fieldOptions}
                  disabled={disabled}
                  onChange={field =>
                    match(index, field === LEFT_OUT ? null : field)
                  }
                />
                {samples.map((sample, row) => (
                  <Text
                    key={row}
                    variant="caption"
                    color="muted"
                    numberOfLines={1}
                    userText>
                    {sample}
                  </Text>
                ))}
              </View>
            ),
        )}
      </Row>
      <View style={styles.source}>
        {encoding && (
          <Select
            label={t('events.import.encoding')}
            hint={t('events.import.encodingHint')}
            value={options.encoding ?? encoding}
            options={encodings.map(value => ({value, label: value}))}
            disabled={disabled}
            onChange={value =>
              onChoose({
                encoding: ENCODINGS.includes(value) ? value : undefined,
              })
            }
          />
        )}
        {sheets.length > 1 && (
          <Select
            label={t('events.import.sheet')}
            hint={t('events.import.sheetHint')}
            value={options.sheet ?? sheet}
            options={sheets.map((label, index) => ({value: index + 1, label}))}
            disabled={disabled}
            onChange={value => onChoose({sheet: value, columns: undefined})}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: {alignItems: 'flex-start'},
  column: {flexGrow: 1, flexBasis: 150, maxWidth: 320, gap: 2},
  source: {maxWidth: 420, marginTop: space.xs},
});
