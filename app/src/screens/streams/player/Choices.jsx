import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import AdjustmentsHorizontalIcon from 'react-native-heroicons/outline/AdjustmentsHorizontalIcon';
import ArrowsPointingOutIcon from 'react-native-heroicons/outline/ArrowsPointingOutIcon';
import ChatBubbleBottomCenterTextIcon from 'react-native-heroicons/outline/ChatBubbleBottomCenterTextIcon';
import SpeakerWaveIcon from 'react-native-heroicons/outline/SpeakerWaveIcon';
import {languageOption} from '../../../components/languageOptions';
import Button from '../../../components/ui/Button';
import ChoiceSheet from '../../../components/ui/ChoiceSheet';
import IconButton from '../../../components/ui/IconButton';
import useWide from '../../../hooks/useWide';
import {space} from '../../../theme';

function Choice({title, icon, options, value, onChange, iconOnly}) {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const {label} = options.find(option => option.value === value);
  const name = t('streams.player.choice', {title, value: label});
  const button = {variant: 'tonal', icon, onPress: () => setOpen(true)};
  return (
    options.length > 1 && (
      <>
        {iconOnly ? (
          <IconButton {...button} label={name} />
        ) : (
          <Button compact {...button} label={label} aria-label={name} />
        )}
        <ChoiceSheet
          visible={isOpen}
          onClose={() => setOpen(false)}
          title={title}
          value={value}
          options={options}
          onChange={onChange}
        />
      </>
    )
  );
}

/** Language, captions, quality and full screen. What offers no choice is left out. */
export default function Choices({stream, choice, onChoose, onFullScreen}) {
  const {t} = useTranslation();
  const isWide = useWide();
  const menus = {
    audio: {
      icon: SpeakerWaveIcon,
      options: stream.audio.map((tag, index) => ({
        ...languageOption(tag),
        description: t(
          index === 0
            ? 'streams.player.original'
            : 'streams.player.interpreter',
        ),
      })),
    },
    captions: {
      icon: ChatBubbleBottomCenterTextIcon,
      options: [
        {value: 'off', label: t('streams.player.captionsOff')},
        ...stream.captions.map(languageOption),
      ],
    },
    quality: {
      icon: AdjustmentsHorizontalIcon,
      // On a phone the row has room for two words, and the questions need the rest.
      iconOnly: !isWide,
      options: stream.qualities.map(value => ({
        value,
        label: t(`streams.quality.${value}`),
      })),
    },
  };

  return (
    <View style={styles.bar}>
      <View style={styles.choices}>
        {Object.entries(menus).map(([name, menu]) => (
          <Choice
            key={name}
            {...menu}
            title={t(`streams.menu.${name}`)}
            value={choice[name]}
            onChange={value => onChoose({[name]: value})}
          />
        ))}
      </View>
      <IconButton
        variant="tonal"
        icon={ArrowsPointingOutIcon}
        label={t('streams.player.fullScreen')}
        onPress={onFullScreen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'flex-start', gap: space.sm},
  choices: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
});
