import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {readableTextOn} from '@exhibition/rules/colours';
import {STAND_PALETTE} from '@exhibition/rules/standPalette';
import {plainDigits} from '@exhibition/rules/text';
import Icon from '../../../components/ui/Icon';
import Tappable from '../../../components/ui/Tappable';
import Text from '../../../components/ui/Text';
import TextField from '../../../components/ui/TextField';
import useFormField from '../../../components/ui/useFormField';
import {colors, radii, sizes, space} from '../../../theme';

// Brand guides give a colour with or without its `#`.
const asCode = typed =>
  `#${plainDigits(typed).replace(/[#\s]/g, '').toUpperCase()}`;

/** A colour's code, a sample of text on `shown`, and the named colours. */
export default function ColourField({name, label, shown}) {
  const {t} = useTranslation();
  const inputRef = useRef(null);
  const {value, error, onChange} = useFormField(name, inputRef);
  return (
    <View style={styles.field}>
      <View style={[styles.code, Boolean(error) && styles.refused]}>
        <TextField
          ref={inputRef}
          kind="code"
          autoComplete="off"
          {...{label, value, error}}
          onChangeText={typed => onChange(asCode(typed))}
          style={styles.input}
        />
        <View aria-hidden style={[styles.sample, {backgroundColor: shown}]}>
          <Text
            centered
            variant="subheading"
            style={{color: readableTextOn(shown)}}>
            {t('stands.editor.sample')}
          </Text>
        </View>
      </View>
      <View
        role="radiogroup"
        aria-label={t('stands.editor.palette', {label})}
        style={styles.swatches}>
        {Object.entries(STAND_PALETTE).map(([colour, code]) => {
          const isChosen = code === value.toUpperCase();
          return (
            <View key={colour} style={styles.place}>
              <Tappable
                role="radio"
                label={t(`stands.editor.colours.${colour}`)}
                aria-checked={isChosen}
                onPress={() => onChange(code)}
                style={[styles.swatch, isChosen && styles.chosen]}>
                <View style={[styles.paint, {backgroundColor: code}]}>
                  {isChosen && (
                    <Icon
                      icon={CheckIcon}
                      size={18}
                      strokeWidth={2.5}
                      color={readableTextOn(code)}
                    />
                  )}
                </View>
              </Tappable>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 6 * sizes.target,
    gap: space.sm,
  },
  swatches: {flexDirection: 'row', flexWrap: 'wrap'},
  place: {
    flexGrow: 1,
    flexBasis: '16%',
    minWidth: sizes.target,
    alignItems: 'center',
  },
  swatch: {
    width: sizes.target,
    height: sizes.target,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.clear,
    borderRadius: radii.pill,
  },
  chosen: {borderColor: colors.primary},
  paint: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.pill,
  },
  code: {flexDirection: 'row', alignItems: 'flex-end', gap: space.sm},
  refused: {alignItems: 'center'},
  input: {flex: 1},
  sample: {
    justifyContent: 'center',
    minWidth: 72,
    minHeight: sizes.field,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.input,
  },
});
