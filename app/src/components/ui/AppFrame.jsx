import {useTranslation} from 'react-i18next';
import {StatusBar, View} from 'react-native';
import {MD3LightTheme, PaperProvider, configureFonts} from 'react-native-paper';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import {isRightToLeft} from '@exhibition/rules/languages';
import {DirectionContext} from '../../hooks/useDirection';
import {rootProps} from '../../platform/direction';
import {fontFor} from '../../platform/fonts';
import {paperColors} from '../../theme';
import Notices from './Notices';

const PAPER_THEME = {
  ...MD3LightTheme,
  colors: {...MD3LightTheme.colors, ...paperColors},
  fonts: configureFonts({config: fontFor('latin', 400)}),
};

export default function AppFrame({children}) {
  const {i18n} = useTranslation();
  const direction = isRightToLeft(i18n.language) ? 'rtl' : 'ltr';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DirectionContext value={direction}>
        <View {...rootProps(direction)}>
          <PaperProvider theme={PAPER_THEME}>
            <StatusBar barStyle="light-content" />
            {children}
            <Notices />
          </PaperProvider>
        </View>
      </DirectionContext>
    </SafeAreaProvider>
  );
}
