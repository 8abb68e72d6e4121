import {useId, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import {countCharacters} from '@exhibition/rules/text';
import useFormats from '../../hooks/useFormats';
import Field, {frameStyles} from './Field';
import IconButton from './IconButton';
import Input from './Input';
import Text from './Text';

const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

const KINDS = {
  text: {},
  email: {
    ...VERBATIM,
    leftToRight: true,
    inputMode: 'email',
    autoComplete: 'email',
  },
  password: {...VERBATIM, autoComplete: 'current-password'},
  newPassword: {...VERBATIM, autoComplete: 'new-password'},
  url: {...VERBATIM, leftToRight: true, inputMode: 'url', autoComplete: 'url'},
  phone: {leftToRight: true, inputMode: 'tel', autoComplete: 'tel'},
  number: {inputMode: 'numeric'},
  code: {
    ...VERBATIM,
    leftToRight: true,
    autoCapitalize: 'characters',
    autoComplete: 'one-time-code',
  },
};

export default function TextField({
  label,
  value,
  error,
  hint,
  limit,
  kind = 'text',
  disabled,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const {t} = useTranslation();
  const {number} = useFormats();
  const noteId = useId();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const text = String(value ?? '');
  const isSecret = kind === 'password' || kind === 'newPassword';
  const length = limit ? countCharacters(text) : 0;
  const isTooLong = length > limit;
  const isInvalid = Boolean(error) || isTooLong;

  const counter = limit && (
    <Text
      userText
      variant="caption"
      weight={isTooLong ? 700 : 400}
      color={isTooLong ? 'danger' : 'muted'}>
      {`${number(length)}/${number(limit)}`}
    </Text>
  );

  return (
    <Field {...{label, error, hint, noteId, counter, style}}>
      <View
        style={[
          frameStyles.frame,
          isFocused && frameStyles.focused,
          isInvalid && frameStyles.invalid,
          disabled && frameStyles.disabled,
        ]}>
        <Input
          {...KINDS[kind]}
          value={text}
          aria-label={label}
          aria-invalid={isInvalid}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          readOnly={disabled}
          secureTextEntry={isSecret && !isRevealed}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? EyeSlashIcon : EyeIcon}
            label={
              isRevealed
                ? t('common.ui.hidePassword')
                : t('common.ui.showPassword')
            }
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
